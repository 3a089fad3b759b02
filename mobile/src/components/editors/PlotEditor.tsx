import { FACING_NAMES, plotCreateSchema, STATUS_NAMES, type Plot, type Sector } from '@plot/domain';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { optionsOf } from '@/components/ui/Choices';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { plotInput, plotValues } from '@/lib/form-input';
import { goBack } from '@/lib/navigation';
import { useAccount } from '@/store/identity';
import { toast } from '@/store/toast';
import { DeleteButton } from './DeleteButton';
import { EditorPage } from './EditorPage';
import { FormChoices, FormField } from './FormFields';

interface PlotEditorProps {
  ventureId: string;
  sectors: Sector[];
  plot?: Plot;
}

export function PlotEditor({ ventureId, sectors, plot }: PlotEditorProps): ReactNode {
  const { writes, inventory } = useAccount();
  const [deleted, setDeleted] = useState(false);
  const editor = useEditor({
    schema: plotCreateSchema,
    row: plot,
    values: plotValues(plot, sectors.length === 1 ? sectors[0]?.id : undefined),
    toInput: (values) => ({ ...plotInput(values), ventureId }),
    reload: () => inventory.reload(ventureId),
    async save(input, loaded) {
      const { status, ventureId: _ventureId, ...fields } = input;
      await (loaded
        ? writes.editPlot(loaded, { ...fields, updatedAt: loaded.updatedAt })
        : writes.createPlot(input));
      toast(words.editor.plotSaved(input.plotNumber));
      return goBack;
    },
  });
  const { form } = editor;
  const params = { venture: ventureId };

  return (
    <EditorPage
      title={plot ? words.editor.editPlot : words.editor.addPlot}
      editor={deleted ? { ...editor, afterSave: goBack } : editor}
      actions={
        plot && (
          <DeleteButton
            name={words.plot.title(plot.plotNumber)}
            onDelete={() => writes.deletePlot(plot).then(() => setDeleted(true))}
          />
        )
      }
    >
      {!plot && (
        <Button
          variant="tint"
          icon={ClipboardPaste}
          label={words.paste.fromEditor}
          onPress={() => router.replace({ pathname: '/office/paste', params })}
        />
      )}
      <FormField
        form={form}
        name="plotNumber"
        label={words.field.plotNumber}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoices
        form={form}
        name="sectorId"
        label={words.field.sector}
        options={sectors.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Button
        variant="plain"
        icon={Plus}
        label={words.editor.addSector}
        onPress={() => router.push({ pathname: '/office/sector', params })}
        className="-my-3 -ml-3 self-start"
      />
      <FormChoices form={form} name="facing" label={words.field.facing} options={optionsOf(FACING_NAMES)} />
      <FormField form={form} name="areaSqYd" label={words.field.areaSqYd} inputMode="decimal" />
      <FormField
        form={form}
        name="price"
        label={words.field.priceInRupees}
        hint={words.editor.internalHint}
        inputMode="decimal"
      />
      {!plot && (
        <FormChoices form={form} name="status" label={words.field.status} options={optionsOf(STATUS_NAMES)} />
      )}
      <FormField
        form={form}
        name="notes"
        label={words.field.notes}
        hint={words.editor.internalHint}
        multiline
      />
    </EditorPage>
  );
}

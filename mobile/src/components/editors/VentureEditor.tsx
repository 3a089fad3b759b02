import { ventureCreateSchema, type Venture } from '@plot/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { optionsOf } from '@/components/ui/Choices';
import { useEditor } from '@/hooks/useEditor';
import { useMediaWrites } from '@/hooks/useMedia';
import { words } from '@/i18n';
import { ventureInput, ventureValues } from '@/lib/form-input';
import { goBack } from '@/lib/navigation';
import type { PickedFile } from '@/lib/pick-file';
import { useAccount } from '@/store/identity';
import { EditorPage } from './EditorPage';
import { FileField } from './FileField';
import { CoordinateFields, FormChoices, FormField } from './FormFields';

export function VentureEditor({ venture }: { venture?: Venture }): ReactNode {
  const { writes, inventory } = useAccount();
  const { upload, sent } = useMediaWrites();
  const [cover, setCover] = useState<PickedFile>();
  // When the cover fails after the venture was saved, the next try must edit that venture, not add another.
  const [written, setWritten] = useState<Venture>();

  const editor = useEditor({
    schema: ventureCreateSchema,
    row: venture,
    values: ventureValues(venture),
    toInput: ventureInput,
    async reload() {
      await inventory.reload();
      setWritten(inventory.list?.ventures.find(({ id }) => id === written?.id));
    },
    async save(fields, loaded) {
      const saved = await writes.saveVenture(fields, written ?? loaded);
      setWritten(saved);
      if (cover) await upload({ kind: 'cover', title: words.media.kind.cover, ventureId: saved.id }, cover);
      return venture ? goBack : () => router.replace({ pathname: '/venture/[id]', params: { id: saved.id } });
    },
  });
  const { form } = editor;

  return (
    <EditorPage
      title={venture ? words.editor.editVenture : words.editor.newVenture}
      editor={editor}
      alsoUnsaved={Boolean(cover)}
      sent={sent}
    >
      <FormField form={form} name="name" label={words.field.name} autoCapitalize="words" />
      <FormField form={form} name="locationText" label={words.field.location} autoCapitalize="words" />
      <CoordinateFields form={form} />
      <FormChoices
        form={form}
        name="visibility"
        label={words.editor.visibility}
        options={optionsOf(words.editor.visibilities)}
        hint={words.editor.visibilityHint}
      />
      <FormField form={form} name="description" label={words.field.description} multiline />
      <FileField label={words.editor.cover} accepts={['image']} file={cover} onPick={setCover} />
    </EditorPage>
  );
}

import { sectorFieldsSchema, type Sector } from '@plot/domain';
import type { ReactNode } from 'react';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { useAccount } from '@/store/identity';
import { EditorPage } from './EditorPage';
import { FormField } from './FormFields';

export function SectorEditor({ ventureId, sector }: { ventureId: string; sector?: Sector }): ReactNode {
  const { writes, inventory } = useAccount();
  const editor = useEditor({
    schema: sectorFieldsSchema,
    row: sector,
    values: { name: sector?.name ?? '', sortOrder: String(sector?.sortOrder ?? '') },
    toInput: ({ name, sortOrder }) => ({ name, sortOrder: sortOrder.trim() ? Number(sortOrder) : undefined }),
    reload: () => inventory.reload(ventureId),
    save: (fields, loaded) => writes.saveSector({ ...fields, ventureId }, loaded).then(() => goBack),
  });
  return (
    <EditorPage title={sector ? words.editor.editSector : words.editor.addSector} editor={editor}>
      <FormField
        form={editor.form}
        name="name"
        label={words.field.sectorName}
        onSubmitEditing={editor.submit}
      />
      <FormField
        form={editor.form}
        name="sortOrder"
        label={words.field.order}
        hint={words.editor.orderHint}
        inputMode="numeric"
      />
    </EditorPage>
  );
}

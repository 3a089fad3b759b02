import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { words } from '@/i18n';
import { toast } from '@/store/toast';

interface DeleteButtonProps {
  /** What is deleted, such as "Plot 12". */
  name: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ name, onDelete }: DeleteButtonProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const deleting = useAction(async () => {
    await onDelete().finally(() => setAsking(false));
    toast(words.common.deleted(name));
  });
  return (
    <>
      <IconButton
        glyph={Trash}
        tone="sold"
        label={words.common.deleteNamed(name)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`${words.common.deleteNamed(name)}?`}
          body={words.common.noUndo}
          action={{ label: words.common.delete, busy: deleting.busy, onPress: deleting.run }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

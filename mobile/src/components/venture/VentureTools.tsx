import { confirmsName, type Venture } from '@plot/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmButtons } from '@/components/ui/Confirm';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { words } from '@/i18n';
import { useAccount } from '@/store/identity';
import { toast } from '@/store/toast';

function DeleteForm({ venture, onCancel }: { venture: Venture; onCancel: () => void }): ReactNode {
  const { writes } = useAccount();
  const [typed, setTyped] = useState('');
  const deleting = useAction(async () => {
    await writes.deleteVenture(venture.id, typed);
    toast(words.common.deleted(venture.name));
    router.dismissTo('/');
  });
  return (
    <>
      <Text tone="quiet">{words.venture.deleteWarning(venture)}</Text>
      <Field
        label={words.venture.typeName}
        hint={venture.name}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <ConfirmButtons
        onCancel={onCancel}
        action={{
          label: words.venture.delete,
          disabled: !confirmsName(typed, venture.name),
          busy: deleting.busy,
          onPress: deleting.run,
        }}
      />
    </>
  );
}

/** An employee's Edit and Delete. */
export function VentureTools({ venture }: { venture: Venture }): ReactNode {
  const [deleting, setDeleting] = useState(false);
  const close = (): void => setDeleting(false);
  return (
    <>
      <IconButton
        glyph={Pencil}
        label={words.common.edit}
        onPress={() => router.push({ pathname: '/office/venture', params: { id: venture.id } })}
      />
      <IconButton glyph={Trash} tone="sold" label={words.common.delete} onPress={() => setDeleting(true)} />
      {deleting && (
        <Sheet title={words.venture.deleteTitle} onClose={close}>
          <DeleteForm venture={venture} onCancel={close} />
        </Sheet>
      )}
    </>
  );
}

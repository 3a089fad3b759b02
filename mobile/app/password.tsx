import { passwordChangeSchema } from '@plot/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorPage } from '@/components/editors/EditorPage';
import { FormField } from '@/components/editors/FormFields';
import { useAccountWrites } from '@/hooks/useAssociates';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { useUser } from '@/store/identity';
import { toast } from '@/store/toast';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none' } as const;

export default function PasswordScreen(): ReactNode {
  const { changePassword } = useAccountWrites();
  const editor = useEditor({
    schema: passwordChangeSchema,
    values: { currentPassword: '', newPassword: '' },
    async save(change) {
      await changePassword(change);
      toast(words.account.passwordChanged);
      return goBack;
    },
  });
  if (!useUser()) return <Redirect href="/" />;
  return (
    <EditorPage title={words.account.changePassword} editor={editor}>
      <FormField
        {...SECRET}
        form={editor.form}
        name="currentPassword"
        label={words.field.currentPassword}
        autoComplete="current-password"
      />
      <FormField
        {...SECRET}
        form={editor.form}
        name="newPassword"
        label={words.field.newPassword}
        hint={words.account.passwordHint}
        autoComplete="new-password"
      />
    </EditorPage>
  );
}

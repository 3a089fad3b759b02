import { loginSchema } from '@plot/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Doorway } from '@/components/account/Doorway';
import { FormField } from '@/components/editors/FormFields';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { signIn, useUser } from '@/store/identity';

export default function SignInScreen(): ReactNode {
  const { form, submit, saving, failure } = useEditor({
    schema: loginSchema,
    values: { email: '', password: '' },
    save: (login) => signIn(login),
  });
  if (useUser()) return <Redirect href="/" />;
  return (
    <Doorway>
      <FormField
        form={form}
        name="email"
        label={words.field.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        form={form}
        name="password"
        label={words.field.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Callout kind="error" message={failure.message} />}
      <Button label={words.account.signIn} busy={saving} onPress={submit} />
      <Button variant="plain" label={words.common.back} onPress={goBack} className="-my-2" />
    </Doorway>
  );
}

import { inviteSchema, type IssuedPassword } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { Copyable } from '@/components/account/Copyable';
import { IssuedSignIn } from '@/components/account/IssuedSignIn';
import { EditorPage } from '@/components/editors/EditorPage';
import { FormField } from '@/components/editors/FormFields';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useAccountWrites } from '@/hooks/useAssociates';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';

export default function InviteScreen(): ReactNode {
  const { invite } = useAccountWrites();
  const [issued, setIssued] = useState<IssuedPassword>();
  const editor = useEditor({
    schema: inviteSchema,
    values: { displayName: '', email: '' },
    save: (fields) => invite(fields).then(setIssued),
  });

  if (issued) {
    return (
      <Page title={words.associates.invite} footer={<Button label={words.common.done} onPress={goBack} />}>
        <Section title={issued.user.displayName}>
          <Copyable label={words.account.code} value={issued.user.associateCode ?? ''} />
          <IssuedSignIn {...issued} />
        </Section>
      </Page>
    );
  }
  return (
    <EditorPage title={words.associates.invite} saveLabel={words.associates.create} editor={editor}>
      <FormField form={editor.form} name="displayName" label={words.field.name} autoCapitalize="words" />
      <FormField
        form={editor.form}
        name="email"
        label={words.field.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </EditorPage>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { EditorState } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { LeaveGuard } from './LeaveGuard';

interface EditorPageProps {
  title: string;
  editor: EditorState;
  saveLabel?: string;
  actions?: ReactNode;
  /** There is unsaved work outside the form's fields, such as a chosen file. */
  alsoUnsaved?: boolean;
  /** How much of an upload has gone. */
  sent?: number;
  children: ReactNode;
}

export function EditorPage({
  title,
  editor,
  saveLabel = words.common.save,
  actions,
  alsoUnsaved = false,
  sent,
  children,
}: EditorPageProps): ReactNode {
  const { failure, invalid, saving, submit, reload } = editor;
  const footer = (
    <>
      {invalid && <Callout kind="error" message={words.editor.checkFields} />}
      {failure && (
        <Callout
          kind="error"
          message={failure.message}
          action={failure.code === 'conflict' && { label: words.common.reload, onPress: reload }}
        />
      )}
      {sent !== undefined && <ProgressBar label={words.media.uploading} fraction={sent} />}
      <Button
        label={failure?.outcomeUnknown ? words.common.retry : saveLabel}
        busy={saving}
        onPress={submit}
      />
    </>
  );
  return (
    <Page title={title} actions={actions} footer={footer}>
      <View className="gap-4 p-4">{children}</View>
      <LeaveGuard unsaved={editor.unsaved || alsoUnsaved} afterSave={editor.afterSave} />
    </Page>
  );
}

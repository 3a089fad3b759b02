import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/editors/LeaveGuard';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { useLongPaste } from '@/hooks/useLongPaste';
import { usePaste } from '@/hooks/usePaste';
import { words } from '@/i18n';
import { toast } from '@/store/toast';
import { PastePreview } from './PastePreview';
import { PasteProblemList } from './PasteProblemList';
import { PasteQuestions } from './PasteQuestions';

/** A text box lays out all of its text at every change, which takes seconds for thousands of lines. */
const LONGEST_SHOWN = 20_000;

export function PasteEditor({ ventureId }: { ventureId: string }): ReactNode {
  const paste = usePaste(ventureId);
  const { text, summary, failure, added, busy } = paste;
  useLongPaste(LONGEST_SHOWN, paste.setText);
  const finish = (): void => {
    toast(words.paste.added(added ?? 0));
    router.dismissTo({ pathname: '/venture/[id]', params: { id: ventureId } });
  };

  const footer = (
    <>
      {failure && <Callout kind="error" message={failure.message} />}
      {summary ? (
        <Button
          label={words.paste.add(summary.added)}
          busy={busy || added !== undefined}
          onPress={paste.add}
        />
      ) : (
        <Button
          label={words.paste.preview}
          busy={busy}
          disabled={text.trim() === ''}
          onPress={paste.preview}
        />
      )}
    </>
  );

  return (
    <Page title={words.paste.title} footer={footer}>
      <View className="gap-4 p-4">
        {text.length > LONGEST_SHOWN ? (
          <Callout
            kind="info"
            message={words.paste.tooLongToShow(text.trimEnd().split('\n').length)}
            action={{ label: words.paste.clear, onPress: () => paste.setText('') }}
          />
        ) : (
          <Field
            multiline
            label={words.paste.label}
            hint={words.paste.hint}
            placeholder={words.paste.example}
            value={text}
            onChangeText={paste.setText}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
          />
        )}
        <PasteQuestions paste={paste} />
        {failure?.body?.problems && (
          <PasteProblemList problems={failure.body.problems} problemCount={failure.body.problemCount ?? 0} />
        )}
        {summary && <PastePreview summary={summary} />}
      </View>
      <LeaveGuard unsaved={text.trim() !== ''} afterSave={added === undefined ? undefined : finish} />
    </Page>
  );
}

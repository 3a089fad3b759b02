import type { IssuedPassword, User } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ConfirmButtons } from '@/components/ui/Confirm';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAccountWrites } from '@/hooks/useAssociates';
import { words } from '@/i18n';
import { Copyable } from './Copyable';
import { IssuedSignIn } from './IssuedSignIn';

type Step = 'newPassword' | 'deactivate' | 'reactivate';

/** One associate's code, and what an employee can do to the account. Whatever signs them out asks first. */
export function AssociateDetails({ associate }: { associate: User }): ReactNode {
  const writes = useAccountWrites();
  const [asking, setAsking] = useState<Exclude<Step, 'reactivate'>>();
  const [issued, setIssued] = useState<IssuedPassword>();
  const { run, busy } = useAction(async (step: Step) => {
    if (step === 'newPassword') setIssued(await writes.issuePassword(associate.id));
    else await writes.setActive(associate.id, step === 'reactivate');
    setAsking(undefined);
  });

  return (
    <>
      <Text tone="quiet">{associate.email}</Text>
      <Copyable label={words.account.code} value={associate.associateCode ?? ''} />
      {issued && <IssuedSignIn {...issued} />}
      {asking ? (
        <>
          <Callout kind="warning" message={words.associates.warnings[asking]} />
          <ConfirmButtons
            action={{ label: words.associates[asking], busy, onPress: () => run(asking) }}
            onCancel={() => setAsking(undefined)}
          />
        </>
      ) : (
        <>
          <Button
            variant="outline"
            label={words.associates.newPassword}
            onPress={() => setAsking('newPassword')}
          />
          {associate.active ? (
            <Button
              variant="danger"
              label={words.associates.deactivate}
              onPress={() => setAsking('deactivate')}
            />
          ) : (
            <Button label={words.associates.reactivate} busy={busy} onPress={() => run('reactivate')} />
          )}
        </>
      )}
    </>
  );
}

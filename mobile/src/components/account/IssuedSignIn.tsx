import type { IssuedPassword } from '@plot/domain';
import type { ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { words } from '@/i18n';
import { Copyable } from './Copyable';

/** A generated password. The server keeps only its hash, so this is the one time that it is shown. */
export function IssuedSignIn({ user, password }: IssuedPassword): ReactNode {
  return (
    <>
      <Copyable label={words.field.password} value={password} />
      <Callout kind="warning" message={words.associates.passItOn(user.email)} />
    </>
  );
}

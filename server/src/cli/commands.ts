import { countOf, emailSchema, inviteSchema, type User } from '@plot/domain';
import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { checked } from '../refusal';
import type { Settings } from '../settings';
import { DATABASE_FILE, openStore, type Store } from '../store';
import { addUser, findUserByEmail, hasUsers, issuePassword, setActive } from '../users/service';

export interface Command {
  usage: string;
  does: string;
  /** The fewest and the most arguments. */
  takes: [number, number];
  flag?: string;
  run(settings: Settings, args: string[], flagGiven: boolean): Promise<void>;
}

async function withStore(settings: Settings, work: (store: Store) => Promise<void>): Promise<void> {
  const store = await openStore(settings.dataDir, settings.database);
  try {
    await work(store);
  } finally {
    await store.db.close();
  }
}

/** Run from the wrong folder, a command must say so, and not make and back up an empty database. */
function withData(settings: Settings, work: (store: Store) => Promise<void>): Promise<void> {
  const where = settings.database ? 'the database at DATABASE_URL' : settings.dataDir;
  const noData = new Error(`There is no data in ${where}. Set DATA_DIR and DATABASE_URL as for the server.`);
  if (!settings.database && !existsSync(join(settings.dataDir, DATABASE_FILE))) throw noData;
  return withStore(settings, async (store) => {
    if (!(await hasUsers(store.db))) throw noData;
    await work(store);
  });
}

function accountCommand(does: string, act: (store: Store, user: User) => Promise<string>): Command {
  return {
    usage: '<email>',
    does,
    takes: [1, 1],
    run: (settings, [email]) =>
      withData(settings, async (store) => {
        const user = await findUserByEmail(store.db, checked(emailSchema, email));
        if (!user) throw new Error(`No account has the e-mail address ${email}.`);
        console.log(await act(store, user));
      }),
  };
}

export const COMMANDS: Record<string, Command> = {
  serve: {
    usage: '[--demo]',
    does: 'Run the API and the web app. --demo serves made-up data from its own folder',
    takes: [0, 0],
    flag: 'demo',
    run: async (settings, _args, demo) => (await import('./serve')).serve(settings, demo),
  },
  backup: {
    usage: '<file>',
    does: 'Copy the database and the files into one .tar.gz, even while the server runs',
    takes: [1, 1],
    run: (settings, [file = '']) =>
      withData(settings, async (store) => {
        if (!existsSync(dirname(resolve(file))))
          throw new Error(`There is no folder ${dirname(resolve(file))}.`);
        if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
        const lost = await (await import('../backup/backup')).backUp(store, file);
        if (lost.length > 0) {
          throw new Error(
            `Backed up to ${file}, but without ${countOf(lost.length, 'file')} missing from ${settings.dataDir}, such as ${lost[0]}.`,
          );
        }
        console.log(`Backed up to ${file}`);
      }),
  },
  restore: {
    usage: '<file> [--overwrite]',
    does: 'Load a backup. --overwrite lets it replace data that is there',
    takes: [1, 1],
    flag: 'overwrite',
    async run(settings, [file = ''], overwrite) {
      if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
      await withStore(settings, async (store) =>
        (await import('../backup/restore')).restore(store, file, overwrite),
      );
      console.log(`Restored ${file}. Everyone must sign in again.`);
    },
  },
  'add-employee': {
    usage: '<email> [name]',
    does: 'Add an employee, and print their password',
    takes: [1, Infinity],
    async run(settings, [email, ...name]) {
      const invite = checked(inviteSchema, { email, displayName: name.join(' ') || email?.split('@')[0] });
      await withStore(settings, async ({ db }) => {
        const { password } = await addUser(db, { ...invite, role: 'employee' });
        console.log(`Added ${invite.email}. Password, shown only this once: ${password}`);
      });
    },
  },
  'reset-password': accountCommand(
    'Print a new password for an account, and sign it out',
    async ({ db }, user) => {
      const { password } = await issuePassword(db, user);
      return `New password for ${user.email}, shown only this once: ${password}`;
    },
  ),
  deactivate: accountCommand('Shut an account out at once', async ({ db }, user) => {
    await setActive(db, user, false);
    return `Deactivated ${user.email}`;
  }),
  reactivate: accountCommand('Let a deactivated account sign in again', async ({ db }, user) => {
    await setActive(db, user, true);
    return `Reactivated ${user.email}`;
  }),
};

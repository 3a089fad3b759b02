import type { CompanyPage, Media, Sector, ShareEvent, StaffPlot, StaffVenture, User } from '@plot/domain';
import type { Kysely } from 'kysely';

/** SQLite binds neither booleans nor dates, so both databases keep flags as integers and times as text. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export type UserRow = Omit<User, 'active'> & { active: Flag; passwordHash: string };
export type VentureRow = Omit<StaffVenture, 'isPublic'> & { isPublic: Flag };
export type PlotRow = Omit<StaffPlot, 'updatedByName'> & { numberKey: string };

export interface Tables {
  users: UserRow;
  sessions: { tokenHash: string; id: string; userId: string; lastUsedAt: string };
  signInFailures: { email: string; address: string; failedAt: string };
  /** One row, whose version moves with that of any venture. */
  ventureList: { version: string };
  ventures: VentureRow;
  sectors: Sector;
  plots: PlotRow;
  media: Media;
  companyPages: CompanyPage;
  shareEvents: ShareEvent;
}

export type Sql = Kysely<Tables>;

export interface Database {
  /** For single statements. It sees only what is committed. Never use it inside `snapshot` or `write`. */
  read: Sql;
  /** Runs several reads against one state of the data. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs `work` all or nothing, and resolves once it is on disk. */
  write<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

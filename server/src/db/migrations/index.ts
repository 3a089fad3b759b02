import type { Migration } from 'kysely';
import * as firstTables from './001-first-tables';

/** Applied in the order of their names. A released migration is never changed: add another. */
export const MIGRATIONS: Record<string, Migration> = { '001-first-tables': firstTables };

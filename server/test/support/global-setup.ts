import type { TestProject } from 'vitest/node';
import { buildServer } from '../../../scripts/setup.js';
import { startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string | null;
  }
}

export default async function setup(project: TestProject) {
  await buildServer();
  const postgres = await startPostgres();
  if (!postgres) {
    const missing = "PostgreSQL's programs (initdb and postgres) were not found";
    if (process.env.REQUIRE_POSTGRES === '1') throw new Error(`${missing}, and REQUIRE_POSTGRES is set.`);
    console.warn(`${missing}, so the API tests run on SQLite only.`);
  }
  project.provide('postgresUrl', postgres?.url ?? null);
  return postgres?.stop;
}

import { hash } from 'node:crypto';
import type { Client } from '../support/client';

/** All that an employee can read, by path, with a digest for each file. Versions change on a restore. */
export async function readEverything(employee: Client) {
  const answers: Record<string, unknown> = {};
  const read = async (path: string) =>
    (answers[path] = JSON.parse((await employee.get(path)).text, (key, value) =>
      key === 'version' ? undefined : value,
    ));
  for (const path of [
    '/me',
    '/associates',
    '/share-events',
    '/company-pages/about',
    '/company-pages/contact',
  ])
    await read(path);
  for (const { id } of await read('/ventures')) await read(`/ventures/${id}/plots`);
  for (const { id, storageKey } of await read('/media')) {
    for (const size of storageKey ? ['small', 'large'] : []) {
      const path = `/media/${id}/file?size=${size}`;
      answers[path] = hash('sha256', (await employee.get(path)).bytes);
    }
  }
  return answers;
}

import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions } from 'playwright-core';
import { test as base, expect } from 'vitest';
import { Client } from '../../server/test/support/client';
import { startStandIn } from '../../server/test/support/stand-in';
import { App } from './app';
import { launchBrowser, PHONE } from './browser';

const webRoot = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

type Role = 'employee' | 'associate' | 'guest' | 'visitor';

/** The real server with the web build, and a browser tab for each person in the story. */
export async function openWorld(browser, { demo = false } = {}) {
  const server = await startStandIn({ webRoot, demo });
  const office = await new Client(server.url).signIn(server.employee);
  const contexts = [];
  const faults: string[] = [];
  let associate = demo ? { ...server.employee, email: 'associate@example.com' } : undefined;

  async function associateLogin() {
    const email = 'associate@example.com';
    associate ??= {
      email,
      ...(await server.addAssociate({ email, displayName: 'Demo Associate', code: 'K7Q2MX' })),
    };
    return associate;
  }

  return {
    server,
    switches: server.switches,
    /** The API as the employee, for setting the scene and for someone else's changes. */
    office,
    associateLogin,

    /** A new phone, taken through Welcome as `role`. A visitor has not opened the app yet. */
    async phone(role: Role, { clock = false, ...options }: BrowserContextOptions & { clock?: boolean } = {}) {
      const context = await browser.newContext({
        viewport: PHONE,
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      context.setDefaultTimeout(30_000);
      if (clock) await context.clock.install();
      const app = new App(await context.newPage(), server.url);
      app.page.on('pageerror', (error) => faults.push(error.message));
      app.page.on(
        'console',
        (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
      );
      if (role === 'visitor') return app;
      await app.open();
      if (role === 'guest') await app.press('Continue as guest');
      else await app.signIn(role === 'employee' ? server.employee : await associateLogin());
      return app;
    },

    /** A venture with the plots of a pasted list. */
    async venture(fields = {}, list = '') {
      const { id } = await office.must('POST', '/ventures', {
        name: 'Lakeview',
        locationText: 'Shadnagar',
        latitude: 17.0712,
        longitude: 78.2049,
        isPublic: true,
        ...fields,
      });
      if (list) await office.must('POST', `/ventures/${id}/plots/import`, { text: list });
      const plot = async (number: string) =>
        (await office.must('GET', `/ventures/${id}/plots`)).plots.find((one) => one.plotNumber === number);
      return {
        id,
        plot,
        move: async (number: string, status: string) => office.move(await plot(number), status, true),
      };
    },

    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      await server.close();
      expect(faults).toEqual([]);
    },
  };
}

export const test = base.extend<{ browser: unknown; world: Awaited<ReturnType<typeof openWorld>> }>({
  browser: [
    async ({}, use) => {
      const browser = await launchBrowser();
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  async world({ browser }, use) {
    const world = await openWorld(browser);
    await use(world);
    await world.close();
  },
});

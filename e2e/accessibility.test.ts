import axe from 'axe-core';
import { expect } from 'vitest';
import { tour } from './support/tour';
import { openWorld, test } from './support/world';

for (const colorScheme of ['light', 'dark']) {
  test(
    `axe finds nothing serious on any screen: ${colorScheme}`,
    { timeout: 600_000 },
    async ({ browser }) => {
      const world = await openWorld(browser, { demo: true });
      const found = [];
      await tour(world, { colorScheme }, async ({ page }, screen) => {
        await page.evaluate(axe.source);
        // The About frame runs no scripts, so axe cannot enter it.
        const { violations } = await page.evaluate(() =>
          window.axe.run({ iframes: false, preload: false, resultTypes: ['violations'] }),
        );
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            found.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        }
      }).finally(world.close);
      expect(found).toEqual([]);
    },
  );
}

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
    // Each file drives a browser and a server of its own.
    maxWorkers: '50%',
    // A shared machine can stall a browser past any time-out. A real fault fails twice.
    retry: process.env.CI ? 1 : 0,
  },
});

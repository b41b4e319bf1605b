import { defineProject } from 'vitest/config';

// These tests drive what is in dist/, so build first. Each file has a server and a browser.
export default defineProject({
  test: {
    name: 'e2e',
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 45_000, interval: 100 } },
  },
});

import { defineProject } from 'vitest/config';

// These tests drive what is in dist/, so build first. Each file has a server and a browser.
export default defineProject({
  test: {
    name: 'e2e',
    // Real touches and frames can be dropped by a starved browser. A second try is reported.
    retry: process.env.CI ? 2 : 0,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 45_000, interval: 100 } },
  },
});

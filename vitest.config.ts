import { defineConfig } from 'vitest/config';

// Each workspace is a project; one with needs of its own has its own vitest.config.ts.
export default defineConfig({
  test: { projects: ['core', 'content-apps', 'player', 'server', 'e2e'] },
});

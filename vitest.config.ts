import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['packages/domain/**/*.test.ts'] } },
      {
        test: { name: 'providers', include: ['test/providers/**/*.test.ts'], testTimeout: 30_000 },
      },
    ],
  },
});

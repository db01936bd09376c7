import { defineConfig } from 'vitest/config';

// Nothing may depend on the zone that a process happens to run in.
const ZONES = ['UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      ...ZONES.map((TZ) => ({
        test: {
          name: `rules in ${TZ}`,
          include: ['packages/domain/**/*.test.ts'],
          env: { TZ },
          isolate: false,
        },
      })),
      ...ZONES.slice(1, 3).map((TZ) => ({
        test: {
          name: `server in ${TZ}`,
          include: ['test/server/{slots,holds}.test.ts'],
          env: { TZ },
          ...slow,
        },
      })),
      {
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          env: { TZ: 'UTC' },
          ...slow,
        },
      },
      { test: { name: 'stress', include: ['test/stress/*.test.ts'] } },
      { test: { name: 'providers', include: ['test/providers/**/*.test.ts'], ...slow } },
    ],
  },
});

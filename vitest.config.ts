import { defineConfig } from 'vitest/config';

// Nothing may depend on the zone that a process happens to run in.
const ZONES = ['UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Each test server opens up to 22 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      ...ZONES.map((TZ) => ({
        test: {
          name: `rules in ${TZ}`,
          include: ['packages/domain/**/*.test.ts'],
          env: { TZ },
          isolate: false,
          ...TIMEOUTS,
        },
      })),
      ...ZONES.slice(1, 3).map((TZ) => ({
        test: {
          name: `server in ${TZ}`,
          include: ['test/server/{slots,holds}.test.ts'],
          env: { TZ },
          ...TIMEOUTS,
        },
      })),
      {
        test: {
          name: 'server',
          include: ['test/{server,releases}/**/*.test.ts'],
          env: { TZ: 'UTC' },
          ...TIMEOUTS,
        },
      },
      // Each of these files runs three servers, so they run last and one at a time.
      {
        test: {
          name: 'processes',
          include: ['test/stress/*.test.ts'],
          maxWorkers: 1,
          sequence: { groupOrder: 1 },
          ...TIMEOUTS,
        },
      },
      { test: { name: 'providers', include: ['test/providers/**/*.test.ts'], ...TIMEOUTS } },
    ],
  },
});

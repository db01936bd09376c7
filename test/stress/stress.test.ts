import { expect, test } from 'vitest';
import { runStress } from './run';

const TIMEOUT_MS = 400_000;

test(
  '600 operations under injected faults violate no invariant',
  { timeout: TIMEOUT_MS },
  async () => {
    const { violations, outcomes, faults } = await runStress({ operationCount: 600, seed: 1 });

    expect(violations).toEqual([]);
    expect(outcomes.succeeded).toBeGreaterThan(150);
    expect(faults.killedProcess).toBeGreaterThan(0);
  },
);

test(
  'the invariants fail when idempotency keys are disabled',
  { timeout: TIMEOUT_MS },
  async () => {
    const { violations } = await runStress({
      operationCount: 300,
      seed: 1,
      disablesIdempotency: true,
    });

    expect(violations).toContainEqual(expect.stringMatching(/gateway \d+ cents, ledger/));
  },
);

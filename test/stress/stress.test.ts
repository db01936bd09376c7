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
    const { violations, chargedBookingId } = await runStress({
      operationCount: 300,
      seed: 1,
      disablesIdempotency: true,
    });

    expect(violations).toContainEqual(expect.stringMatching(/gateway \d+ cents, ledger/));
    // A $30 fee: the $20 deposit, and $10 charged at least twice.
    expect(violations).toContainEqual(
      expect.stringMatching(
        new RegExp(`^booking ${chargedBookingId}: charged \\d+ cents, limit 3000$`),
      ),
    );
  },
);

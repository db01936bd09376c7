import { expect, test } from 'vitest';
import { MINUTE } from '../time/dates';
import { queueWaits } from './waits';

const busy = (from: number, to: number) => ({ start: from * MINUTE, end: to * MINUTE });

test('each waits for those ahead, and for any booking that they would run into', () => {
  expect(queueWaits([30, 20], [], 0)).toEqual([0, 30]);
  expect(queueWaits([30, 20, 15], [busy(45, 90), busy(-10, 15)], 0)).toEqual([15, 90, 110]);
});

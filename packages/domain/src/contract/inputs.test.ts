import { expect, test } from 'vitest';
import { DEFAULT_POLICY, policy } from './businesses';
import { clientInput } from './client-shapes';

test.each(['owen@', 'zoe.marin@example', `${'a'.repeat(250)}@example.com`])(
  'an invalid client email gets a plain message (%#)',
  (email) => {
    const { error } = clientInput.safeParse({ name: 'Owen', phone: '', email });

    expect(error?.issues[0]?.message).toBe('Enter a valid email address.');
  },
);

test('a minimum notice that leaves no bookable time is refused', () => {
  const { error } = policy.safeParse({ ...DEFAULT_POLICY, minNoticeHours: 48, maxAdvanceDays: 2 });

  expect(error?.issues).toMatchObject([{ path: ['minNoticeHours'] }]);
});

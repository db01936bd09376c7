import { DAY, HOUR, MINUTE, SECOND } from '@fullchair/domain';
import { expect, test } from 'vitest';
import { directApi } from '../../dev/support/direct-api';
import { uniqueEmail } from '../support/people';
import { world } from './world';

async function codeFor(email: string) {
  await world.guest.requestCode({ email });
  return /\d{6}/.exec(world.mailbox.sent.at(-1)!.subject)![0];
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const wait = (ms: number) => world.setClock(Date.now() + ms);

test('a code signs in once, whatever the case of the address', async () => {
  const email = uniqueEmail('Ada');
  const code = await codeFor(` ${email.toUpperCase()} `);
  const { token, user } = await world.guest.verifyCode({ email, code });

  expect(user).toMatchObject({ email, displayName: '', roles: [], hasBusiness: false });
  expect(await directApi(world.server.app, token).getMe({})).toEqual(user);
  await expect(world.guest.verifyCode({ email, code })).rejects.toMatchObject({
    code: 'wrong_code',
  });
});

test('neither codes nor tokens are stored or logged as they read', async () => {
  const email = uniqueEmail('Ada');
  const code = await codeFor(email);
  const { token } = await world.guest.verifyCode({ email, code });
  const stored = await world.query(
    'select code_hash as hash from sign_in_codes union all select token_hash from sessions',
  );

  expect(stored.map(({ hash }) => hash)).not.toContain(code);
  expect(JSON.stringify([stored, world.logLines])).not.toContain(token);
  expect(world.logLines.join()).not.toContain(email);
});

test('a code lasts ten minutes', async () => {
  const [prompt, late] = [uniqueEmail('Prompt'), uniqueEmail('Late')];
  const codes = [await codeFor(prompt), await codeFor(late)];
  wait(10 * MINUTE - SECOND);
  await expect(world.guest.verifyCode({ email: prompt, code: codes[0]! })).resolves.toHaveProperty(
    'token',
  );
  wait(SECOND);
  await expect(world.guest.verifyCode({ email: late, code: codes[1]! })).rejects.toThrow(
    'no longer works',
  );
});

test('five wrong tries end a code, even all at once', async () => {
  const email = uniqueEmail('Ada');
  const code = await codeFor(email);
  const tries = await Promise.allSettled(
    Array.from({ length: 12 }, () => world.guest.verifyCode({ email, code: otherThan(code) })),
  );

  expect(
    tries.filter(
      (result) => result.status === 'rejected' && /isn't right/.test(result.reason.message),
    ),
  ).toHaveLength(4);
  await expect(world.guest.verifyCode({ email, code })).rejects.toThrow('no longer works');
});

test('resends are limited, and each replaces the last code', async () => {
  const email = uniqueEmail('Ada');
  const codes = [await codeFor(email)];
  await expect(codeFor(email)).rejects.toThrow('Please wait 30 seconds');
  while (codes.length < 6) {
    wait(30 * SECOND);
    codes.push(await codeFor(email));
  }
  wait(30 * SECOND);
  await expect(codeFor(email)).rejects.toMatchObject({ code: 'too_many_requests' });
  await expect(
    world.guest.verifyCode({ email, code: codes.find((code) => code !== codes[5])! }),
  ).rejects.toThrow("isn't right");
  wait(HOUR);
  await expect(codeFor(email)).resolves.toMatch(/^\d{6}$/);
});

test('a mail outage is reported, without the address in the log', async () => {
  const email = uniqueEmail('Ada');
  world.mailbox.isDown = true;
  await expect(world.guest.requestCode({ email })).rejects.toMatchObject({
    code: 'mail_unavailable',
  });
  expect(world.logLines.join()).toContain('sign-in code not sent');
  expect(world.logLines.join()).not.toContain(email);
});

test('sessions expire, and can be ended here or everywhere', async () => {
  const email = uniqueEmail('Ada');
  const [phone, laptop, tablet] = [
    await world.signIn(email),
    await world.signIn(email),
    await world.signIn(email),
  ];
  await phone.api.signOut({ everywhere: false });
  await expect(phone.api.getMe({})).rejects.toMatchObject({ code: 'signed_out' });
  await laptop.api.signOut({ everywhere: true });
  await expect(tablet.api.getMe({})).rejects.toMatchObject({ code: 'signed_out' });

  const forgotten = await world.signIn(email);
  wait(90 * DAY);
  await expect(forgotten.api.getMe({})).rejects.toMatchObject({ code: 'signed_out' });
});

test('switching role keeps both roles', async () => {
  const { api } = await world.signIn(uniqueEmail('Ada'));
  await api.updateMe({ displayName: 'Ada', activeRole: 'client' });
  expect(await api.updateMe({ activeRole: 'pro' })).toMatchObject({
    displayName: 'Ada',
    roles: ['client', 'pro'],
    activeRole: 'pro',
  });
});

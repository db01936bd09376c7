import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY, MINUTE } from '@fullchair/domain';
import { createServer } from '@fullchair/server/server';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getLastPathSegment } from '../support/bookings';
import { newClient, newPro, uniqueEmail } from '../support/people';
import { world } from './world';

async function chatting() {
  const [pro, client] = [await newPro(world), await newClient(world)];
  const theirs = { as: 'client', ref: pro.business.slug } as const;
  const say = (text: string, id: string = randomUUID()) =>
    client.api.sendMessage({ ...theirs, id, text });
  await say('Hello');
  const [thread] = (await pro.api.listThreads({ as: 'pro' })).items;
  return { pro, client, say, theirs, mine: { as: 'pro', ref: thread!.ref } as const };
}

test('a retried send is not doubled, history is paged, and reading clears the count', async () => {
  const { pro, say, mine } = await chatting();
  const id = randomUUID();
  await Promise.all([say('Once', id), say('Once', id)]);
  for (let index = 0; index < 30; index++) await say(`More ${index}`);
  await expect(say('x'.repeat(2001))).rejects.toThrow('at most 2,000');

  const { nextBefore } = await pro.api.listMessages(mine);
  expect(await pro.api.listMessages({ ...mine, before: nextBefore! })).toMatchObject({
    messages: [{ text: 'Once', isMine: false }, { text: 'Hello' }],
    nextBefore: null,
  });
  expect([
    await pro.api.countUnread({}),
    (await pro.api.listThreads({ as: 'pro' })).items,
  ]).toMatchObject([{ pro: 32, client: 0 }, [{ unreadCount: 32, last: { text: 'More 29' } }]]);
  await pro.api.markRead(mine);
  expect(await pro.api.countUnread({})).toEqual({ pro: 0, client: 0 });
});

test('unread messages bring one email, and another only after they were read', async () => {
  const { pro, say, mine } = await chatting();
  const later = () => world.passTo(Date.now() + 10 * MINUTE);
  await say('Are you there?');
  await later();
  await say('Hello?');
  await later();
  expect(world.mailbox.to(pro)).toHaveLength(1);

  await pro.api.markRead(mine);
  await say('Thanks');
  await later();
  expect(world.mailbox.to(pro)).toHaveLength(2);
});

test('a client with no account gets an email, and replies by its link', async () => {
  const [pro, email] = [await newPro(world), uniqueEmail('kim')];
  const mine = {
    as: 'pro',
    ref: (await pro.api.addClient({ name: 'Kim', phone: '', email })).id,
  } as const;
  await pro.api.sendMessage({ ...mine, id: randomUUID(), text: 'Running late' });
  await world.runJobs();
  const link = {
    as: 'link',
    ref: getLastPathSegment(/^Reply: (\S+)$/m.exec(world.mailbox.to({ email })[0]!.text)![1]),
  } as const;
  await world.guest.sendMessage({ ...link, id: randomUUID(), text: 'No problem' });

  expect((await pro.api.listMessages(mine)).messages.map(({ text }) => text)).toEqual([
    'No problem',
    'Running late',
  ]);
  world.setClock(Date.now() + 31 * DAY);
  await expect(world.guest.listMessages(link)).rejects.toMatchObject({ code: 'link_expired' });
});

test('nothing is stored as sent to a client who has only a phone', async () => {
  const pro = await newPro(world);
  const mine = {
    as: 'pro',
    ref: (await pro.api.addClient({ name: 'Kim', phone: '5125550101', email: '' })).id,
  } as const;
  expect(await pro.api.getThread(mine)).toMatchObject({ channel: 'sms', phone: '+15125550101' });
  await expect(pro.api.sendMessage({ ...mine, id: randomUUID(), text: 'Hi' })).rejects.toThrow(
    'only a phone number',
  );
});

test('a blocked client cannot message', async () => {
  const { pro, say, mine } = await chatting();
  await pro.api.editClient({ id: mine.ref, isBlocked: true });
  await expect(say('Hello?')).rejects.toThrow("isn't taking messages");
});

test('live updates cross server processes, reach only those concerned, and end with the session', async () => {
  const { pro, say } = await chatting();
  const stranger = await newPro(world);
  const second = await createServer(world.parts);
  onTestFinished(second.close);
  const url = await second.listen();
  const connect = (token: string) => {
    const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
    onTestFinished(() => void socket.close());
    return socket;
  };
  const [own, others, forged] = [connect(pro.token), connect(stranger.token), connect('guess')];
  const heard: string[] = [];
  own.on('changed', (topic) => heard.push(`own ${topic}`));
  others.on('changed', (topic) => heard.push(`other ${topic}`));
  await Promise.all([
    once(own as never, 'connect'),
    once(others as never, 'connect'),
    once(forged as never, 'connect_error'),
  ]);

  await say('Still on?');
  await stranger.api.updateMe({ nudges: false });
  await vi.waitFor(() => expect(heard.sort()).toEqual(['other account', 'own messages']), 10_000);
  await Promise.all([once(own as never, 'disconnect'), pro.api.signOut({ everywhere: true })]);
});

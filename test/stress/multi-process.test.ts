import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { getClockOffset, setClockTime } from '../../dev/clock';
import { startInbox } from '../../dev/inbox';
import type { SmtpInbox } from '../../dev/inbox';
import { world } from '../server/world';
import { invokeGateway, startServerProcess } from '../server-process';
import type { ServerProcess } from '../server-process';
import { booked, checkOut, getLastPathSegment } from '../support/bookings';
import { createHttpApi } from '../support/http-api';
import { at, newClient, newPro, THE_WEEK_BEFORE } from '../support/people';
import { findOverlaps } from './invariants';

const CLIENT_COUNT = 200;
const DEPOSIT_CENTS = 20_00;

let inbox: SmtpInbox;
let servers: ServerProcess[];

beforeAll(async () => {
  setClockTime(Date.parse(THE_WEEK_BEFORE));
  inbox = await startInbox(() => undefined);
  const options = {
    databaseUrl: world.parts.settings.DATABASE_URL,
    smtpUrl: inbox.url,
    clockOffsetMs: getClockOffset(),
    callGateway: (call) => invokeGateway(world.gateway, call),
  };
  servers = await Promise.all([startServerProcess(options), startServerProcess(options)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  inbox.close();
});

/** Races one checkout per client across both servers. Each winner pays its deposit. */
async function raceCheckouts(times: string[]) {
  const { service } = await newPro(world);
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => newClient(world)));
  const initialCents = world.gateway.getTotalKeptCents();
  const results = await Promise.allSettled(
    clients.map(async ({ token }, index) => {
      const api = createHttpApi(servers[index % servers.length].origin, token);
      const { bookingId, payUrl } = await checkOut(
        { api },
        service.id,
        at(times[index % times.length]),
      );
      world.gateway.approve(getLastPathSegment(payUrl));
      await api.syncVisit({ ref: bookingId });
    }),
  );
  const errorCodes = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason.code);
  return {
    winnerCount: CLIENT_COUNT - errorCodes.length,
    errorCodes: [...new Set(errorCodes)],
    chargedCents: world.gateway.getTotalKeptCents() - initialCents,
  };
}

test('200 checkouts for one slot across two processes book and charge one client', async () => {
  expect(await raceCheckouts(['10:00'])).toEqual({
    winnerCount: 1,
    errorCodes: ['slot_taken'],
    chargedCents: DEPOSIT_CENTS,
  });
});

test('200 checkouts for overlapping slots across two processes leave no overlap', async () => {
  const { winnerCount, errorCodes, chargedCents } = await raceCheckouts([
    '10:00',
    '10:15',
    '10:30',
    '10:45',
    '11:00',
    '11:15',
    '11:30',
  ]);

  expect(await findOverlaps(world)).toEqual([]);
  expect(errorCodes).toEqual(['slot_taken']);
  expect(winnerCount).toBeOneOf([1, 2]);
  expect(chargedCents).toBe(winnerCount * DEPOSIT_CENTS);
});

test('a message sent through one process reaches a socket on the other', async () => {
  const { pro, client } = await booked(world);
  const socket = io(servers[0].origin, { transports: ['websocket'], auth: { token: pro.token } });
  onTestFinished(() => void socket.close());
  const topics: string[] = [];
  socket.on('changed', (topic) => topics.push(topic));
  await once(socket, 'connect');

  await createHttpApi(servers[1].origin, client.token).sendMessage({
    as: 'client',
    ref: pro.business.slug,
    id: randomUUID(),
    text: 'Hello',
  });

  await expect.poll(() => topics, { timeout: 20_000 }).toContain('messages');
});

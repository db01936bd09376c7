import { once } from 'node:events';
import { io } from 'socket.io-client';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { booked } from '../support/bookings';
import { newClient } from '../support/people';
import { world } from './world';

let origin: string;

beforeAll(async () => {
  origin = await world.server.listen();
});

function openSocket(token: string | undefined) {
  const socket = io(origin, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  return socket;
}

test.each([undefined, 'invalid-token'])('a socket with the token %s is rejected', async (token) => {
  const [error] = await once(openSocket(token), 'connect_error');
  expect(error.message).toBe('signed_out');
});

test("a socket receives its own user's updates only", async () => {
  const client = await newClient(world);
  const socket = openSocket(client.token);
  await once(socket, 'connect');
  const topics: string[] = [];
  socket.on('changed', (topic) => topics.push(topic));

  await booked(world);
  const ownUpdate = once(socket, 'changed');
  await client.api.updateMe({ nudges: false });
  await ownUpdate;

  expect(new Set(topics)).toEqual(new Set(['account']));
});

test('signing out disconnects the socket', async () => {
  const client = await newClient(world);
  const socket = openSocket(client.token);
  await once(socket, 'connect');

  const disconnection = once(socket, 'disconnect');
  await client.api.signOut({ everywhere: false });

  expect((await disconnection)[0]).toBe('io server disconnect');
});

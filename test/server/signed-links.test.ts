import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { booked, getLastPathSegment } from '../support/bookings';
import { createRouteSamples } from '../support/route-samples';
import { world } from './world';

test("a pay link's signature does not open another booking", async () => {
  const [own, other] = [await booked(world), await booked(world)];
  const token = getLastPathSegment((await own.pro.api.getAppointment({ id: own.id })).payLink);

  await expect(
    world.guest.getVisit({ ref: token.replace(own.id, other.id) }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a calendar token does not work as a pay link', async () => {
  const { client, id } = await booked(world);
  const token = getLastPathSegment((await client.api.getVisit({ ref: id })).calendarUrl);

  await expect(world.guest.getVisit({ ref: token })).rejects.toMatchObject({ code: 'not_found' });
});

test('a design photo is served by its signed URL and not by its id', async () => {
  const { client, designId } = await createRouteSamples(world);
  const [{ photos }] = await client.api.listSentDesigns({});
  const [{ id }] = await world.query(
    'select photo_ids[1] as id from design_requests where id = $1',
    [designId],
  );

  expect((await world.server.app.inject(photos[0].url)).statusCode).toBe(200);
  expect((await world.server.app.inject(`/photos/${id}/full`)).statusCode).toBe(404);
});

test.each([
  '/ics/TOKEN',
  '/photos/TOKEN/full',
  '/return/payment/TOKEN',
  '/return/payouts?trip=TOKEN',
  '/api/threads/link/TOKEN',
])('%s returns 404 for an invalid signature', async (path) => {
  const response = await world.server.app.inject(
    path.replace('TOKEN', `${randomUUID()}_${'0'.repeat(32)}`),
  );
  expect(response.statusCode).toBe(404);
});

import { randomUUID } from 'node:crypto';
import { distanceKm } from '@fullchair/domain';
import { cellsCovering } from '@fullchair/server/modules/discovery/nearby';
import fc from 'fast-check';
import geohash from 'ngeohash';
import { expect, test } from 'vitest';
import { at, newBusiness, newPro } from '../support/people';
import { GEL_SET } from '../support/services';
import { world } from './world';

const namesNear = async (search: Parameters<typeof world.guest.discover>[0]) =>
  (await world.guest.discover(search)).items.map(({ name }) => name);

test('the cells searched hold every point within the radius', () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(
      degrees(85),
      degrees(180),
      degrees(1),
      degrees(3),
      fc.constantFrom(2, 15, 25, 80.5),
      (lat, lng, north, east, radius) => {
        const there = {
          lat: lat + (north * radius) / 111,
          lng: ((lng + (east * radius) / 111 + 540) % 360) - 180,
        };
        fc.pre(distanceKm({ lat, lng }, there) <= radius);
        const hash = geohash.encode(there.lat, there.lng);
        expect(cellsCovering({ lat, lng }, radius).some((cell) => hash.startsWith(cell))).toBe(
          true,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('the nearest comes first, right across the edge of the largest cells', async () => {
  // Longitude 90° W runs through Memphis, and geohashes share no letter across it.
  for (const [name, lng] of [
    ['Far west', -90.3],
    ['Just east', -89.999],
    ['West', -90.02],
    ['Too far', -91.5],
  ] as const) {
    await newPro(world, { business: { name, lat: 35.1, lng } });
  }
  expect(await namesNear({ lat: 35.1, lng: -90.001 })).toEqual(['Just east', 'West', 'Far west']);
});

test('a business is listed exactly while it has an active service', async () => {
  const here = { lat: 46.87, lng: -113.99 };
  const pro = await newBusiness(world, { business: here });
  expect(await namesNear(here)).toEqual([]);
  const service = await pro.api.addService(GEL_SET);
  expect(await namesNear(here)).toEqual(['Gloss Studio']);
  await pro.api.editService({ ...service, active: false });
  expect(await namesNear(here)).toEqual([]);
});

test('search matches names and services, whatever the accents, and the card shows the match', async () => {
  const here = { lat: 44.05, lng: -123.09 };
  const salon = await newPro(world, { business: { ...here, name: 'Salón 100%' } });
  await salon.api.addService({ ...GEL_SET, name: 'Spa pedicure', priceCents: 45_00 });
  await newPro(world, { business: { ...here, name: 'Fades', trade: 'barber' } });

  expect(await namesNear({ ...here, search: 'SALON' })).toEqual(['Salón 100%']);
  expect(await namesNear({ ...here, search: '%' })).toEqual(['Salón 100%']);
  expect(await namesNear({ ...here, trade: 'barber' })).toEqual(['Fades']);
  expect((await world.guest.discover({ ...here, search: 'pedi' })).items).toMatchObject([
    { service: { name: 'Spa pedicure', priceCents: 45_00 } },
  ]);
});

test.each(['nails', 'Nail salons', 'gel sets', 'pedicures'])(
  'a search for "%s" finds a nail tech',
  async (search) => {
    const point = { lat: 46.87, lng: -113.99 };
    await newPro(world, {
      business: { name: 'Gloss', ...point },
      service: { category: 'pedicure' },
    });

    expect(await namesNear({ ...point, search })).toContain('Gloss');
  },
);

test('a card shows the next real times, however far off', async () => {
  const here = { lat: 41.26, lng: -95.93 };
  const pro = await newPro(world, { business: here });
  await pro.api.saveBlock({
    id: randomUUID(),
    startDate: '2027-01-01',
    startTime: '00:00',
    endDate: '2027-03-20',
    endTime: '17:30',
    reason: '',
  });
  const { items } = await world.guest.discover(here);
  expect(items[0]!.nextStarts).toEqual([at('17:30', '2027-03-20'), at('18:30', '2027-03-20')]);
});

test.each([
  ['aus', 'Austin, TX', 'America/Chicago'],
  ['saint louis', 'St. Louis, MO', 'America/Chicago'],
  ['Portland, ME', 'Portland, ME', 'America/New_York'],
  ['Austin, Texas', 'Austin, TX', 'America/Chicago'],
  ['NYC', 'New York City, NY', 'America/New_York'],
  ['detroit', 'Detroit, MI', 'America/New_York'],
  ['tucson', 'Tucson, AZ', 'America/Phoenix'],
])('city search finds "%s"', async (search, name, timezone) => {
  expect((await world.guest.searchCities({ search }))[0]).toMatchObject({ name, timezone });
});

test('someone with no pros around is shown the nearest cities that have some', async () => {
  await newPro(world, { business: { city: 'Anchorage, AK', lat: 61.2, lng: -149.9 } });
  const fairbanks = { lat: 64.84, lng: -147.72 };
  expect(await namesNear(fairbanks)).toEqual([]);
  expect((await world.guest.citiesWithProviders(fairbanks))[0]).toMatchObject({
    name: 'Anchorage, AK',
    providerCount: 1,
  });
  expect((await world.guest.nearestCity(fairbanks)).city?.name).toBe('Fairbanks, AK');
  expect(await world.guest.nearestCity({ lat: 48.85, lng: 2.35 })).toEqual({ city: null });
});

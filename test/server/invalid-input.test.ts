import { contract, REFUSALS } from '@fullchair/domain';
import type { RouteName } from '@fullchair/domain';
import { beforeAll, expect, test } from 'vitest';
import { newClient, THE_WEEK_BEFORE } from '../support/people';
import { createRouteSamples } from '../support/route-samples';
import type { RouteSamples } from '../support/route-samples';
import { world } from './world';

const WRONG_TYPES = [undefined, null, true, [[]], { key: 1 }];
const EDGE_VALUES = {
  string: [
    7,
    '',
    'a\0b',
    "'; --%_\\",
    '__proto__',
    'x'.repeat(70_000),
    '2027-02-30',
    '0000-01-01',
    '2099-12-31',
    '2027-13-01T25:00:00Z',
    '2099-12-31T23:59:59.999+14:00',
  ],
  number: ['text', -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
};

/** Returns copies of `input`, each with one field, at any depth, replaced by an edge value. */
function mutateFields(input: object): object[] {
  return Object.entries(input).flatMap(([key, value]) => {
    const isNested = typeof value === 'object' && value !== null;
    const replacements = [
      ...WRONG_TYPES,
      ...(isNested ? mutateFields(value) : (EDGE_VALUES[typeof value] ?? [])),
    ];
    return replacements.map((replacement) =>
      Object.assign(structuredClone(input), { [key]: replacement }),
    );
  });
}

let samples: RouteSamples;

beforeAll(async () => {
  world.setClock(THE_WEEK_BEFORE);
  samples = await createRouteSamples(world);
});

const ROUTES_WITH_INPUT = (Object.keys(contract) as RouteName[]).filter(
  (name) => 'params' in contract[name] || 'input' in contract[name],
);

test.each(ROUTES_WITH_INPUT)('%s returns no 5xx for generated invalid input', async (name) => {
  const isClientRoute = /^\/(bookings|providers)/.test(contract[name].path);
  const { api } = await world.signIn(isClientRoute ? samples.client.email : samples.pro.email);

  const failingInputs: string[] = [];
  for (const input of mutateFields(samples.inputs[name])) {
    const status = await api[name](input).then(
      () => 200,
      (error) => REFUSALS[error.code][0],
    );
    if (status >= 500) failingInputs.push(JSON.stringify(input).slice(0, 300));
    // Keeps the requests under the rate limit, which would otherwise answer before validation.
    world.setClock(Date.now() + 100);
  }

  expect(failingInputs).toEqual([]);
});

test.each([
  ['malformed JSON', '{"displayName":', 400],
  ['an unpaired surrogate', '{"displayName":"\\ud800"}', 400],
  ['a body above 256 KB', JSON.stringify({ displayName: 'x'.repeat(300_000) }), 413],
])('%s is rejected with a message', async (_description, payload, expectedStatus) => {
  const { token } = await newClient(world);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await world.server.app.inject({
    method: 'PATCH',
    url: '/api/me',
    headers,
    payload,
  });

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json()).toMatchObject({ message: expect.any(String) });
});

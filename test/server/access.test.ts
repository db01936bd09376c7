import { contract, Refusal } from '@fullchair/domain';
import type { Api, RouteName } from '@fullchair/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { newClient, newPro, THE_WEEK_BEFORE } from '../support/people';
import { createRouteSamples, PRIVATE_MARKER } from '../support/route-samples';
import type { RouteSamples } from '../support/route-samples';
import { world } from './world';

const ROUTE_NAMES = Object.keys(contract) as RouteName[];

let samples: RouteSamples;
let otherProEmail: string;

beforeAll(async () => {
  world.setClock(THE_WEEK_BEFORE);
  samples = await createRouteSamples(world);
  otherProEmail = (await newPro(world, { business: { trade: 'tattoo_artist' } })).email;
});

async function callRoute(api: Api, name: RouteName) {
  try {
    return { code: 'ok', body: JSON.stringify(await api[name](samples.inputs[name] ?? {})) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { code: error.code, body: error.message };
  }
}

function expectNoAccess(name: RouteName, { code, body }: { code: string; body: string }) {
  // `invalid_input` would mean that the sample never reached the route's access check.
  expect(code).not.toBeOneOf(['invalid_input', 'internal']);
  for (const privateValue of [
    PRIVATE_MARKER,
    samples.bookingId,
    samples.clientId,
    samples.client.email,
  ]) {
    expect(body).not.toContain(privateValue);
  }
  if (name in samples.ownerOnlyInputs)
    expect(code).toBeOneOf(['signed_out', 'business_required', 'not_found']);
}

test('every route that takes parameters or input has a sample', () => {
  const routesWithInput = ROUTE_NAMES.filter(
    (name) => 'params' in contract[name] || 'input' in contract[name],
  );
  expect(Object.keys(samples.inputs).sort()).toEqual(routesWithInput.sort());
});

describe.each(ROUTE_NAMES)('%s', (name) => {
  test('exposes nothing to a signed-out caller', async () => {
    const response = await callRoute(world.guest, name);
    expectNoAccess(name, response);
    if (contract[name].access !== 'public') expect(response.code).toBe('signed_out');
  });

  test('exposes nothing to another client', async () => {
    const response = await callRoute((await newClient(world)).api, name);
    expectNoAccess(name, response);
    if (contract[name].access === 'pro') expect(response.code).toBe('business_required');
  });

  test('exposes nothing to another pro', async () => {
    expectNoAccess(name, await callRoute((await world.signIn(otherProEmail)).api, name));
  });
});

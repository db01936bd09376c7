import { afterAll, beforeAll, beforeEach } from 'vitest';
import { THE_WEEK_BEFORE } from '../support/people';
import { createWorld } from '../support/world';
import type { World } from '../support/world';

/** Each test file that imports this gets a server and database of its own. */
export let world: World;

beforeAll(async () => {
  world = await createWorld();
});

beforeEach(async () => {
  world.setClock(THE_WEEK_BEFORE);
  await world.reset();
});

afterAll(() => world.close());

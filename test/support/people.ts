import { randomUUID } from 'node:crypto';
import { categoriesOf, DEFAULT_POLICY, fold, instantOf, zonedTime } from '@fullchair/domain';
import type { Input, Plan, Policy, ServiceInput } from '@fullchair/domain';
import { enablePayouts } from '../../dev/support/user-actions';
import { GEL_SET } from './services';
import type { World } from './world';

export const NEW_YORK = {
  city: 'New York City, NY',
  lat: 40.7143,
  lng: -74.006,
  timezone: 'America/New_York',
} as const;

/** A time in New York, on Tuesday 2 February 2027 unless another date is given. */
export function at(time: string, date = '2027-02-02') {
  return zonedTime(instantOf(date, time, NEW_YORK.timezone), NEW_YORK.timezone);
}

export const THE_WEEK_BEFORE = at('12:00', '2027-01-26');

export function uniqueEmail(name: string) {
  return `${fold(name).replace(/\W+/g, '.')}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function newClient(world: World, name = 'Rina Kato', email = uniqueEmail('client')) {
  const person = await world.signIn(email);
  await person.api.updateMe({ displayName: name, activeRole: 'client' });
  return { ...person, name };
}

export interface ProOptions {
  business?: Partial<Input<'createBusiness'>>;
  service?: Partial<ServiceInput>;
  policy?: Partial<Policy>;
  plan?: Plan;
  payouts?: boolean;
}

export async function newBusiness(
  world: World,
  { business: details, policy, plan, payouts = true }: ProOptions = {},
) {
  const person = await world.signIn(uniqueEmail('pro'));
  const { api } = person;
  await api.updateMe({ displayName: 'Mina Park', activeRole: 'pro' });
  await api.createBusiness({
    ...NEW_YORK,
    name: 'Gloss Studio',
    trade: 'nail_tech',
    address: '410 Pecan St',
    description: '',
    ...details,
  });
  if (policy) await api.updatePolicy({ ...DEFAULT_POLICY, ...policy });
  if (payouts) await enablePayouts(world, person);
  const business = await api.getBusiness({});
  if (plan) await world.query('update businesses set plan = $1 where id = $2', [plan, business.id]);
  return { ...person, business };
}

/** A pro who can be booked: $60 for an hour with a $20 deposit, 8 to 8 every day. */
export async function newPro(world: World, options: ProOptions = {}) {
  const pro = await newBusiness(world, options);
  const [category] = categoriesOf(pro.business.trade);
  return {
    ...pro,
    service: await pro.api.addService({ ...GEL_SET, category, ...options.service }),
  };
}

export type Pro = Awaited<ReturnType<typeof newPro>>;
export type Client = Awaited<ReturnType<typeof newClient>>;

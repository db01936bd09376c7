import { Client } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkOut } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { world } from './world';

/** Commits `statement` after `sendRequest` has done its first reads and is waiting for a row lock. */
async function commitDuringRequest<Result>(
  statement: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const connection = new Client(world.parts.settings.DATABASE_URL);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query(`begin; ${statement}`);

  async function commitOnceBlocked() {
    const listBlocked = () =>
      world.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
    await vi.waitUntil(async () => (await listBlocked()).length > 0, { timeout: 60_000 });
    await connection.query('commit');
  }

  const [result] = await Promise.all([sendRequest(), commitOnceBlocked()]);
  return result;
}

const lockBusiness = (id: string) => `select from businesses where id = '${id}' for no key update`;

test('a checkout is refused if its service was withdrawn while it waited for the lock', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];

  const checkout = commitDuringRequest(
    `${lockBusiness(pro.business.id)}; update services set active = false where id = '${pro.service.id}'`,
    () => checkOut(client, pro.service.id, at('10:00')),
  );

  await expect(checkout).rejects.toMatchObject({ code: 'not_found' });
});

test('a checkout is refused if its client was blocked while it waited for the lock', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  const { id } = await pro.api.addClient({ name: client.name, phone: '', email: client.email });

  const checkout = commitDuringRequest(
    `${lockBusiness(pro.business.id)}; update clients set is_blocked = true where id = '${id}'`,
    () => checkOut(client, pro.service.id, at('10:00')),
  );

  await expect(checkout).rejects.toMatchObject({ code: 'time_not_offered' });
});

test('a checkout uses the record that its client was merged into while it waited', async () => {
  const pro = await newPro(world, { service: { depositValue: 0 } });
  const client = await newClient(world);
  const kept = await pro.api.addClient({ name: 'Rina K', phone: '', email: '' });
  const merged = await pro.api.addClient({ name: client.name, phone: '', email: client.email });

  const { bookingId } = await commitDuringRequest(
    `${lockBusiness(pro.business.id)}; delete from clients where id = '${merged.id}';
      update clients set user_id = '${client.id}' where id = '${kept.id}'`,
    () => checkOut(client, pro.service.id, at('10:00')),
  );

  expect(await pro.api.getAppointment({ id: bookingId })).toMatchObject({ client: kept });
});

test('a business renamed during another update is found by its new name', async () => {
  const point = { lat: 44.05, lng: -123.09 };
  const pro = await newPro(world, { business: point });

  await commitDuringRequest(
    `update businesses set name = 'Lacquer', name_key = 'lacquer' where id = '${pro.business.id}'`,
    () => pro.api.updateBusiness({ taxRatePct: 5 }),
  );

  const { items } = await world.guest.discover({ ...point, search: 'lacquer' });
  expect(items).toMatchObject([{ name: 'Lacquer' }]);
});

test('a user renamed during another update is linked by the new name', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];

  await commitDuringRequest(
    `update users set display_name = 'Noor', name_key = 'noor' where id = '${client.id}'`,
    () => client.api.updateMe({ reminderEmails: false }),
  );

  const { id } = await pro.api.addClient({ name: 'Noor', phone: '', email: client.email });
  expect(await pro.api.getClient({ id })).toMatchObject({ hasAccount: true });
});

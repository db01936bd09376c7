// Writes what this release stores to `data/<version>.json`, which every later release must open.
import { writeFile } from 'node:fs/promises';
import { transferBalance } from '@fullchair/server/modules/ledger/transfers';
import serverPackage from '../../apps/server/package.json';
import {
  approvePayment,
  book,
  complete,
  fillForm,
  getLastPathSegment,
  runQuotedCommand,
} from '../support/bookings';
import { at, THE_WEEK_BEFORE } from '../support/people';
import { createRouteSamples } from '../support/route-samples';
import type { RouteSamples } from '../support/route-samples';
import { createWorld } from '../support/world';
import type { World } from '../support/world';
import { dumpDatabase } from './database-snapshot';

const TODAY = '2027-01-26';

/** On Icon: a $60 sale with a $10 tip and a $15 refund, a $60 no-show fee, and their transfer. */
async function seedMoneyRecords(world: World, { pro, client }: RouteSamples) {
  await pro.api.choosePlan({ plan: 'icon' });
  const { payUrl } = await pro.api.payForPlan({ surface: 'web', returnTo: 'plan' });
  await approvePayment(world, payUrl);

  const saleId = await book(world, client, pro, { start: at('13:00', TODAY) });
  const noShowId = await book(world, client, pro, { start: at('14:00', TODAY) });
  const [consent] = (await client.api.getVisit({ ref: saleId })).forms;
  await client.api.answerVisitForm({ ref: saleId, formId: consent.id, ...fillForm(consent) });

  await world.passTo(at('15:00', TODAY));
  await pro.api.setIdChecked({ id: saleId, idChecked: true });
  await complete(pro, saleId, { collect: 'saved_card', tipCents: 10_00 });
  await runQuotedCommand(pro, saleId, { action: 'refund', serviceCents: 15_00, tipCents: 0 });
  await runQuotedCommand(pro, noShowId, { action: 'markNoShow' });
  await transferBalance(world.server.ctx, { businessId: pro.business.id });
}

const world = await createWorld();
try {
  world.setClock(THE_WEEK_BEFORE);
  const samples = await createRouteSamples(world);
  await seedMoneyRecords(world, samples);

  const { pro, client, bookingId } = samples;
  const release = {
    capturedAt: Date.now(),
    proToken: pro.token,
    clientEmail: client.email,
    openBookingToken: getLastPathSegment((await pro.api.getAppointment({ id: bookingId })).payLink),
    gatewayRecords: world.gateway.records,
    database: await dumpDatabase(world),
  };
  // `wx` refuses to replace the data of a release that has shipped.
  await writeFile(
    `${import.meta.dirname}/data/${serverPackage.version}.json`,
    JSON.stringify(release, null, 1),
    { flag: 'wx' },
  );
} finally {
  await world.close();
}

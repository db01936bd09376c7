import { parseArgs } from 'node:util';
import { createSmtpMail } from '@fullchair/server/adapters/smtp';
import { users } from '@fullchair/server/db/tables/accounts';
import { storedPlans } from '@fullchair/server/modules/plans/stored-plans';
import { serverSettings } from '@fullchair/server/platform/settings';
import { createServer } from '@fullchair/server/server';
import { FakeGateway } from '../test/fake-gateway';
import { serveGatewayPages } from '../test/fake-gateway/pages';
import { getClockOffset, setClockOffset } from './clock';
import { createDevConsole } from './console';
import { seedDemo } from './demo';
import { DEMO_ACCOUNTS } from './demo/fixtures';
import { APP_PORT, startExpoServer } from './expo-server';
import { startInbox } from './inbox';
import type { ReceivedEmail } from './inbox';
import { localPlans } from './local-plans';
import { openStateStore } from './state-store';
import type { StateStore } from './state-store';
import { DATABASE_URL, dropDatabase, ensureDatabase, siblingDatabase } from './support/databases';

const API_PORT = 4000;
const CONSOLE_PORT = 4001;
const STATE_SAVE_INTERVAL_MS = 1000;

const { values: flags } = parseArgs({
  options: { 'local-plans': { type: 'boolean' }, host: { type: 'string', default: 'localhost' } },
});

// In a shared database, the stored subscriptions would go on being billed.
const databaseUrl = flags['local-plans']
  ? siblingDatabase('fullchair_dev_local_plans')
  : DATABASE_URL;

const settings = serverSettings.parse({
  DATABASE_URL: databaseUrl,
  HOST: flags.host,
  PORT: API_PORT,
  PUBLIC_URL: `http://${flags.host}:${API_PORT}`,
  APP_URL: `http://${flags.host}:${APP_PORT}`,
  SECRET: 'development-only-secret-development-only',
  MAIL_FROM: 'bookings@fullchair.test',
  LOG_LEVEL: 'warn',
});

const emails: ReceivedEmail[] = [];

function receiveEmail(email: ReceivedEmail): void {
  emails.push(email);
  const signInCode = /^\d{6}\b/.exec(email.subject)?.[0];
  if (signInCode) console.log(`Sign-in code for ${email.to}: ${signInCode}`);
}

/** Creates the database if it is missing, and recreates it if its seed was interrupted. */
async function prepareDatabase(): Promise<StateStore> {
  await ensureDatabase(databaseUrl);
  const store = await openStateStore(databaseUrl);
  if (!store.initialState?.isSeeding) return store;
  await store.close();
  await dropDatabase(databaseUrl);
  return prepareDatabase();
}

function printInstructions(): void {
  console.log(`
Fullchair is running.
  App                ${settings.APP_URL}
  API                ${settings.PUBLIC_URL}
  Inbox and clock    http://localhost:${CONSOLE_PORT}

Sign in with any new address, or one of these. Codes are printed here.
${DEMO_ACCOUNTS.map(({ email, description }) => `  ${email.padEnd(24)} ${description}`).join('\n')}
`);
}

async function main(): Promise<void> {
  const store = await prepareDatabase();
  const inbox = await startInbox(receiveEmail);
  const gateway = new FakeGateway(store.initialState?.gateway);
  setClockOffset(store.initialState?.clockOffsetMs ?? 0);
  const saveState = ({ isSeeding = false } = {}): Promise<void> =>
    store.save({ isSeeding, clockOffsetMs: getClockOffset(), gateway: gateway.records });

  const server = await createServer({
    settings,
    mail: createSmtpMail({ url: inbox.url, from: settings.MAIL_FROM }),
    payments: gateway.payments,
    plans: flags['local-plans'] ? localPlans : storedPlans,
  });
  serveGatewayPages(server.app, gateway, settings.PUBLIC_URL);

  if ((await server.ctx.db.$count(users)) === 0) {
    console.log('Seeding the demo data. This runs once, for about half a minute.');
    await saveState({ isSeeding: true });
    await seedDemo(server, gateway);
    await saveState();
  }
  setInterval(() => saveState().catch(console.error), STATE_SAVE_INTERVAL_MS);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => saveState().finally(() => process.exit(0)));
  }

  await server.listen();
  await server.startWorker();
  await createDevConsole({ ctx: server.ctx, emails, gateway }).listen({
    host: 'localhost',
    port: CONSOLE_PORT,
  });
  startExpoServer({ apiUrl: settings.PUBLIC_URL, isLan: flags.host !== 'localhost' });
  printInstructions();
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

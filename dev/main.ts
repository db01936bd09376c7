import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { createSmtpMail } from '@fullchair/server/adapters/smtp';
import { users } from '@fullchair/server/db/tables/accounts';
import { storedPlans } from '@fullchair/server/modules/plans/stored-plans';
import { serverSettings } from '@fullchair/server/platform/settings';
import { createServer } from '@fullchair/server/server';
import { FakeGateway } from '../test/fake-gateway';
import { serveGatewayPages } from '../test/fake-gateway/pages';
import { clockAhead, setClockAhead } from './clock';
import { devConsole } from './console';
import { seedDemo } from './demo';
import { DEMO_ACCOUNTS } from './demo/town';
import { startInbox } from './inbox';
import { localPlans } from './local-plans';
import { openStateStore } from './saved-state';
import type { StateStore } from './saved-state';
import { DATABASE_URL, dropDatabase, ensureDatabase } from './support/databases';

const { values: flags } = parseArgs({
  options: { 'local-plans': { type: 'boolean' }, lan: { type: 'string' } },
});
const host = flags.lan ?? 'localhost';

const settings = serverSettings.parse({
  DATABASE_URL,
  HOST: flags.lan ?? 'localhost',
  PUBLIC_URL: `http://${host}:4000`,
  APP_URL: `http://${host}:8081`,
  SECRET: 'a secret that only development ever uses',
  MAIL_FROM: 'bookings@fullchair.test',
  LOG_LEVEL: 'warn',
});

/** A demo that was interrupted while it was being made is made again. */
async function prepareDatabase(): Promise<StateStore> {
  await ensureDatabase(DATABASE_URL);
  const store = await openStateStore(DATABASE_URL);
  if (!store.saved?.isSeeding) return store;
  await store.close();
  await dropDatabase(DATABASE_URL);
  return prepareDatabase();
}

function startApp(): void {
  const expo = spawn(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'start',
      '--port',
      '8081',
      flags.lan ? '--lan' : '--localhost',
    ],
    {
      cwd: `${import.meta.dirname}/app`,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: settings.PUBLIC_URL,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
}

async function main(): Promise<void> {
  const store = await prepareDatabase();
  const inbox = await startInbox(
    ({ to, subject }) =>
      /^\d{6} /.test(subject) && console.log(`Sign-in code for ${to}: ${subject.slice(0, 6)}`),
  );
  const gateway = new FakeGateway(store.saved?.gateway);
  setClockAhead(store.saved?.clockAheadMs ?? 0);
  const save = (isSeeding = false): Promise<void> =>
    store.save({ isSeeding, clockAheadMs: clockAhead(), gateway: gateway.records });

  const server = await createServer({
    settings,
    mail: createSmtpMail({ url: inbox.url, from: settings.MAIL_FROM }),
    payments: gateway.payments,
    plans: flags['local-plans'] ? localPlans : storedPlans,
  });
  serveGatewayPages(server.app, gateway, settings.PUBLIC_URL);

  if ((await server.ctx.db.$count(users)) === 0) {
    console.log('Making the demo town. This happens once, and takes about half a minute.');
    await save(true);
    await seedDemo(server, gateway);
    await save();
  }
  setInterval(() => save().catch(console.error), 1000);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void save().finally(() => process.exit(0)));

  await Promise.all([
    server.listen(),
    server.startWorker(),
    devConsole({ ctx: server.ctx, inbox, gateway }).listen({ host: 'localhost', port: 4001 }),
  ]);
  startApp();
  console.log(`
Fullchair is running.
  App                ${settings.APP_URL}
  API                ${settings.PUBLIC_URL}
  Inbox and clock    http://localhost:4001

Sign in with any new address, or one of these. Codes are printed here.
${DEMO_ACCOUNTS.map(({ email, about }) => `  ${email.padEnd(24)} ${about}`).join('\n')}
`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

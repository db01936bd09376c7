import { found } from '@fullchair/domain';
import { createSmtpMail } from '@fullchair/server/adapters/smtp';
import type { Payments } from '@fullchair/server/interfaces/payments';
import { storedPlans } from '@fullchair/server/modules/plans/stored-plans';
import { serverSettings } from '@fullchair/server/platform/settings';
import { createServer } from '@fullchair/server/server';
import type { Server } from '@fullchair/server/server';
import { createBirpc } from 'birpc';
import { setClockOffset } from '../../dev/clock';
import { FakeGateway } from '../fake-gateway';
import type { ChildFunctions, ParentFunctions, StartOptions } from './protocol';

let server: Server | undefined;
let queryCount = 0;

/** Forwards each method to the parent, whose gateway state outlives this process. */
function createRemoteProvider<Name extends keyof Payments>(provider: Name): Payments[Name] {
  const methodNames = Object.keys(found(new FakeGateway().payments[provider]));
  const methods = methodNames.map((method) => [
    method,
    (argument: unknown) => parent.callGateway({ provider, method, argument }),
  ]);
  return Object.fromEntries(methods);
}

async function startServer({ env, clockOffsetMs, webRoot }: StartOptions): Promise<string> {
  if (clockOffsetMs !== 0) setClockOffset(clockOffsetMs);
  const settings = serverSettings.parse(env);
  server = await createServer({
    settings,
    webRoot,
    mail: createSmtpMail({ url: found(env.SMTP_URL), from: settings.MAIL_FROM }),
    payments: {
      card: createRemoteProvider('card'),
      paypal: createRemoteProvider('paypal'),
      payouts: createRemoteProvider('payouts'),
    },
    plans: storedPlans,
    queryLogger: { logQuery: () => queryCount++ },
  });
  return server.listen();
}

const parent = createBirpc<ParentFunctions, ChildFunctions>(
  {
    startServer,
    startWorker: () => found(server).startWorker(),
    setClockOffset,
    getStats: () => ({ rssBytes: process.memoryUsage.rss(), queryCount }),
  },
  { post: (message) => process.send?.(message), on: (listener) => process.on('message', listener) },
);

process.on('disconnect', () => process.exit(0));

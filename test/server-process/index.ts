import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { devNull } from 'node:os';
import { resolve } from 'node:path';
import { found } from '@fullchair/domain';
import { createBirpc } from 'birpc';
import type { BirpcReturn } from 'birpc';
import { build } from 'esbuild';
import type { FakeGateway } from '../fake-gateway';
import type { ChildFunctions, GatewayCall, ParentFunctions } from './protocol';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');

export interface ServerProcessOptions extends ParentFunctions {
  databaseUrl: string;
  smtpUrl: string;
  port?: number;
  clockOffsetMs?: number;
  webRoot?: string;
  logPath?: string;
}

export interface ServerProcess {
  origin: string;
  rpc: BirpcReturn<ChildFunctions, ParentFunctions>;
  hasExited(): boolean;
  kill(): Promise<void>;
}

export function invokeGateway(
  gateway: FakeGateway,
  { provider, method, argument }: GatewayCall,
): Promise<unknown> {
  return Reflect.get(found(gateway.payments[provider]), method)(argument);
}

/** Bundles child.ts as the production server is bundled, and returns the output path. */
async function bundleChild(): Promise<string> {
  const outfile = `${REPOSITORY_ROOT}/apps/server/.test-bundles/${randomUUID()}.js`;
  await build({
    entryPoints: [`${import.meta.dirname}/child.ts`],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: {
      '@fullchair/domain': `${REPOSITORY_ROOT}/packages/domain/src`,
      '@fullchair/server': `${REPOSITORY_ROOT}/apps/server/src`,
    },
  });
  return outfile;
}

/** Starts the server in a child process. Its payment provider calls arrive at `callGateway`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const { callGateway, port = 0, clockOffsetMs = 0, webRoot, logPath = devNull } = options;
  const bundlePath = await bundleChild();
  const child = fork(bundlePath, {
    execArgv: [],
    stdio: ['ignore', openSync(logPath, 'w'), 'inherit', 'ipc'],
  });
  const rpc = createBirpc<ChildFunctions, ParentFunctions>(
    { callGateway },
    {
      // The callback discards the error of a reply to a child that has been killed.
      post: (message) => child.send(message, () => undefined),
      on: (listener) => child.on('message', listener),
    },
  );
  const exited = once(child, 'exit').then(() => rpc.$close());

  const env = {
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: options.smtpUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET: 'test-only-secret-test-only-secret',
    MAIL_FROM: 'bookings@fullchair.test',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  const origin = await rpc
    .startServer({ env, clockOffsetMs, webRoot })
    .finally(() => rm(bundlePath));

  return {
    origin,
    rpc,
    hasExited: () => !child.connected,
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}

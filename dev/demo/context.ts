import { readFile } from 'node:fs/promises';
import { DAY } from '@fullchair/domain';
import type { Api } from '@fullchair/domain';
import { accountFor } from '@fullchair/server/modules/accounts/codes';
import { startSession } from '@fullchair/server/modules/accounts/sessions';
import type { Server } from '@fullchair/server/server';
import type { FakeGateway } from '../../test/fake-gateway';
import { directApi } from '../support/direct-api';
import { DEMO_PROS, getDemoEmail } from './fixtures';

/** The seeded history is longer than a session's lifetime. */
const SESSION_REUSE_MS = 80 * DAY;

export interface SeedContext {
  server: Server;
  gateway: FakeGateway;
  /** Returns an API client signed in as `displayName`, creating the account if needed. */
  getApi(displayName: string): Promise<Api>;
}

/** An action that runs with the clock set to `runAt`. */
export interface SeedStep {
  runAt: number;
  run(): Promise<unknown>;
}

export function createSeedContext(server: Server, gateway: FakeGateway): SeedContext {
  const sessions = new Map<string, { api: Api; expiresAt: number }>();

  async function getApi(displayName: string): Promise<Api> {
    const cached = sessions.get(displayName);
    if (cached && Date.now() < cached.expiresAt) return cached.api;

    const user = await accountFor(server.ctx, getDemoEmail(displayName));
    const { token } = await startSession(server.ctx, user);
    const api = directApi(server.app, token);
    const isPro = DEMO_PROS.some(({ ownerName }) => ownerName === displayName);
    await api.updateMe({ displayName, activeRole: isPro ? 'pro' : 'client' });
    sessions.set(displayName, { api, expiresAt: Date.now() + SESSION_REUSE_MS });
    return api;
  }

  return { server, gateway, getApi };
}

export function readImageBase64(relativePath: string): Promise<string> {
  return readFile(`${import.meta.dirname}/${relativePath}.jpg`, 'base64');
}

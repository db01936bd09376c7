import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Network, Outage } from './contract/harness';

export interface Call {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  /** A string is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Keyed like "GET /things/:id". */
export type Routes = Record<string, (call: Call, id: string) => Reply>;

/** The behaviour that differs between providers' APIs. */
export interface ProviderApi {
  routes: Routes;
  keyHeader: string;
  isWrite(call: Call): boolean;
  /** Returns the error reply for invalid credentials, and otherwise null. */
  checkCredentials(call: Call): Reply | null;
  failure(status: number): Reply;
  /** Whether a repeat of the key gets this reply again. */
  isCacheable(reply: Reply): boolean;
  /** The answer to a remembered key with other parameters, where that is an error. */
  keyMismatch?: Reply;
}

const OUTAGE_STATUS_CODES: Partial<Record<Outage, number>> = { throttled: 429, down: 503 };

export function ok(body: unknown, status = 200): Reply {
  return { status, body };
}

/** A provider's API on 127.0.0.1, with idempotency keys and injectable outages. */
export class Loopback implements Network {
  readonly calls: Call[] = [];
  private readonly server = createServer((request, response) => void this.serve(request, response));
  private readonly repliesByKey = new Map<string, { body: string; reply: Reply }>();
  private readonly api: ProviderApi;
  private outage: Outage = 'none';
  private isUnresponsive = false;
  private readonly interruptions: (() => Promise<Reply | undefined>)[] = [];
  private fault: unknown;

  constructor(api: ProviderApi) {
    this.api = api;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  /** Throws what went wrong in the stand-in itself, which a test could mistake for an outage. */
  async stop() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
    if (this.fault) throw this.fault;
  }

  setOutage(outage: Outage) {
    this.outage = outage;
  }

  stopResponding() {
    this.isUnresponsive = true;
  }

  forgetKeys() {
    this.repliesByKey.clear();
  }

  beforeNextWrite(action: () => unknown) {
    this.interruptions.push(async () => void (await action()));
  }

  answerNextWrite(reply: Reply) {
    this.interruptions.push(async () => reply);
  }

  private async serve(request: IncomingMessage, response: ServerResponse) {
    const { method = 'GET', url = '/', headers } = request;
    const { pathname: path, searchParams: query } = new URL(url, 'http://127.0.0.1');
    const call = { method, path, query, headers, body: await text(request) };
    this.calls.push(call);
    if (this.isUnresponsive) return;
    try {
      const { status, body = '', headers: extra } = await this.answer(call);
      response.writeHead(status, { 'content-type': 'application/json', ...extra });
      if (this.outage === 'lost' && this.api.isWrite(call)) {
        response.write('{', () => response.destroy());
      } else {
        response.end(typeof body === 'string' ? body : JSON.stringify(body));
      }
    } catch (fault) {
      this.fault = fault;
      response.destroy();
    }
  }

  private async answer(call: Call): Promise<Reply> {
    const { api } = this;
    const scripted = api.isWrite(call) && (await this.interruptions.shift()?.());
    if (scripted) return scripted;
    const refusedWith = OUTAGE_STATUS_CODES[this.outage];
    const refusal = refusedWith ? api.failure(refusedWith) : api.checkCredentials(call);
    if (refusal) return refusal;
    if (!api.isWrite(call)) return this.route(call);
    const reply = this.writeOnce(call);
    return this.outage === 'garbled' ? ok('{"id": "') : reply;
  }

  private writeOnce(call: Call): Reply {
    const { api } = this;
    const key = call.headers[api.keyHeader]?.toString();
    const earlier = key && this.repliesByKey.get(key);
    if (earlier) return (earlier.body !== call.body && api.keyMismatch) || earlier.reply;
    const result = structuredClone(this.route(call));
    const reply = this.outage === 'crashed' ? api.failure(500) : result;
    if (key && api.isCacheable(reply)) this.repliesByKey.set(key, { body: call.body, reply });
    return reply;
  }

  private route(call: Call): Reply {
    const requestLine = `${call.method} ${call.path}`;
    for (const [pattern, handle] of Object.entries(this.api.routes)) {
      const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(requestLine);
      if (match) return handle(call, match[1] ?? '');
    }
    throw new Error(`The stand-in has no route for ${requestLine}`);
  }
}

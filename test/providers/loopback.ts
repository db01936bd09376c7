import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Line, Outage } from './contract/rig';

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

/** What sets one provider's server apart from another's. */
export interface Dialect {
  routes: Routes;
  keyHeader: string;
  isWrite(call: Call): boolean;
  /** The answer to a caller with the wrong credentials. */
  turnAway(call: Call): Reply | null;
  failure(status: number): Reply;
  /** Whether a repeat of the key gets this reply again. */
  remembers(reply: Reply): boolean;
  /** The answer to a remembered key with other parameters, where that is an error. */
  keyMismatch?: Reply;
}

const REFUSED_AT_THE_DOOR: Partial<Record<Outage, number>> = { throttled: 429, down: 503 };

export function ok(body: unknown, status = 200): Reply {
  return { status, body };
}

/** A provider's API on 127.0.0.1, with its idempotency keys and its bad days. */
export class Loopback implements Line {
  readonly calls: Call[] = [];
  private readonly server = createServer((request, response) => void this.serve(request, response));
  private readonly remembered = new Map<string, { body: string; reply: Reply }>();
  private readonly dialect: Dialect;
  private outage: Outage = 'none';
  private isSilent = false;
  private readonly interruptions: (() => Promise<Reply | undefined>)[] = [];
  private fault: unknown;

  constructor(dialect: Dialect) {
    this.dialect = dialect;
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

  fallSilent() {
    this.isSilent = true;
  }

  forgetKeys() {
    this.remembered.clear();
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
    if (this.isSilent) return;
    try {
      const { status, body = '', headers: extra } = await this.answer(call);
      response.writeHead(status, { 'content-type': 'application/json', ...extra });
      if (this.outage === 'lost' && this.dialect.isWrite(call)) {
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
    const { dialect } = this;
    const scripted = dialect.isWrite(call) && (await this.interruptions.shift()?.());
    if (scripted) return scripted;
    const refusedWith = REFUSED_AT_THE_DOOR[this.outage];
    const refusal = refusedWith ? dialect.failure(refusedWith) : dialect.turnAway(call);
    if (refusal) return refusal;
    if (!dialect.isWrite(call)) return this.route(call);
    const reply = this.writeOnce(call);
    return this.outage === 'garbled' ? ok('{"id": "') : reply;
  }

  private writeOnce(call: Call): Reply {
    const { dialect } = this;
    const key = call.headers[dialect.keyHeader]?.toString();
    const earlier = key && this.remembered.get(key);
    if (earlier) return (earlier.body !== call.body && dialect.keyMismatch) || earlier.reply;
    const result = structuredClone(this.route(call));
    const reply = this.outage === 'crashed' ? dialect.failure(500) : result;
    if (key && dialect.remembers(reply)) this.remembered.set(key, { body: call.body, reply });
    return reply;
  }

  private route(call: Call): Reply {
    const wanted = `${call.method} ${call.path}`;
    for (const [pattern, handle] of Object.entries(this.dialect.routes)) {
      const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(wanted);
      if (match) return handle(call, match[1] ?? '');
    }
    throw new Error(`The stand-in has no route for ${wanted}`);
  }
}

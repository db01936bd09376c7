import type { Payments } from '@fullchair/server/interfaces/payments';

export interface GatewayCall {
  provider: keyof Payments;
  method: string;
  argument: unknown;
}

interface ProcessStats {
  rssBytes: number;
  queryCount: number;
}

/** Functions of the parent process that the server process calls over IPC. */
export interface ParentFunctions {
  callGateway(call: GatewayCall): Promise<unknown>;
}

export interface StartOptions {
  env: Record<string, string>;
  clockOffsetMs: number;
  webRoot: string | undefined;
}

/** Functions of the server process that its parent calls over IPC. */
export interface ChildFunctions {
  /** Resolves with the server's origin once it listens. */
  startServer(options: StartOptions): Promise<string>;
  startWorker(): Promise<void>;
  setClockOffset(offsetMs: number): void;
  getStats(): ProcessStats;
}

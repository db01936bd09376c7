import type { FastifyRequest } from 'fastify';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

interface SafeError {
  type: string;
  code?: string;
  message: string;
  frames: string[];
}

function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

/**
 * An error with nothing personal in it. Drizzle's message lists the query's parameters, so only
 * the root cause's is kept, and mail servers quote addresses.
 */
export function describeError(error: unknown): SafeError {
  const cause = getRootCause(error);
  const { name, message, stack = '' } = cause instanceof Error ? cause : new Error(String(cause));
  return {
    type: name,
    code: getErrorCode(cause),
    message: message.replace(/\S+@\S+/g, '[address]'),
    frames: stack.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  const serializers = {
    err: describeError,
    // The route's pattern stands in for the URL, which can hold a link's token or a search.
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  };
  return pino({ level, serializers }, destination);
}

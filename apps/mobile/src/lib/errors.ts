import { Refusal } from '@fullchair/domain';
import type { RefusalCode } from '@fullchair/domain';
import { t } from 'i18next';
import { NoAnswer } from '@/interfaces/backend';

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof NoAnswer)) return t('common.failed');
  return error.reason === 'timeout' ? t('common.timedOut') : t('common.offline');
}

/** Returns the server's message for `field`, at any depth of the request. */
export function findFieldError(error: unknown, field: string): string | undefined {
  const messages = Object.entries((error instanceof Refusal && error.fields) || {});
  return messages.find(([path]) => path.split('.').at(-1) === field)?.[1];
}

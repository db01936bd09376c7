import { clientMarks, localDate } from '@fullchair/domain';
import type { ClientSummary, LocalDate } from '@fullchair/domain';
import type { ClientRow } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';

export function todayOf(ctx: Pick<ProContext, 'now' | 'business'>): LocalDate {
  return localDate(ctx.now(), ctx.business.timezone);
}

export function toClientSummary(client: ClientRow, today: LocalDate): ClientSummary {
  return { ...client, ...clientMarks({ ...client, today }) };
}

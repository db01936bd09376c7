import { clientMarks } from '@fullchair/domain';
import type { ClientSummary, LocalDate } from '@fullchair/domain';
import type { ClientRow } from '../../db/tables/clients';

export function toClientSummary(client: ClientRow, today: LocalDate): ClientSummary {
  return { ...client, ...clientMarks({ ...client, today }) };
}

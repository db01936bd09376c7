import type { LocalDate } from '@fullchair/domain';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import type { SuggestionRow } from '../../db/tables/suggestions';
import type { Context } from '../../platform/context';

/** What each of the assistant's rules looks at. */
export interface Review extends Context {
  business: BusinessRow;
  services: ServiceRow[];
  today: LocalDate;
}

export type Finding = Pick<SuggestionRow, 'type' | 'cause' | 'title' | 'body'> &
  Partial<
    Pick<
      SuggestionRow,
      'clientId' | 'serviceId' | 'slotStart' | 'linkCode' | 'draftText' | 'forecast'
    >
  >;

import type { Visit } from '@fullchair/domain';

export interface VisitProps {
  visit: Visit;
  /** The booking's id, or its link's token. */
  visitRef: string;
}

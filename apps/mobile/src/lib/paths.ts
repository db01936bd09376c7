import { appLinks, dateOf } from '@fullchair/domain';
import type { RefusalCode, Role, ZonedTime } from '@fullchair/domain';

/** Paths with parameters that several screens open. Those that the server links to are `appLinks`. */
export const paths = {
  client: (id: string) => `/client/${id}` as const,
  mergeClients: (id: string, otherId: string) => `/client/${id}/merge?otherId=${otherId}` as const,
  service: (id: string) => `/services/${id}` as const,
  complete: (id: string) => `${appLinks.appointment(id)}/complete` as const,
  bookingThread: (role: Role, ref: string, bookingId: string) =>
    `${appLinks.thread(role, ref)}?bookingId=${bookingId}` as const,
  pickTime: (slug: string, serviceId: string) =>
    `${appLinks.provider(slug)}/times?serviceId=${serviceId}` as const,
  /** Opens on the day of `start`, and says why that time cannot be booked. */
  pickAnotherTime: (
    slug: string,
    serviceId: string,
    start: ZonedTime,
    reason: RefusalCode,
  ): string => `${paths.pickTime(slug, serviceId)}&date=${dateOf(start)}&lost=${reason}`,
};

import { appLinks } from '@fullchair/domain';
import type { RefusalCode, Role } from '@fullchair/domain';

/** Paths with parameters that several screens open. Those that the server links to are `appLinks`. */
export const paths = {
  client: (id: string) => `/client/${id}` as const,
  mergeClients: (id: string, otherId: string) => `/client/${id}/merge?otherId=${otherId}` as const,
  service: (id: string) => `/services/${id}` as const,
  complete: (id: string) => `${appLinks.appointment(id)}/complete` as const,
  bookingThread: (role: Role, ref: string, bookingId: string) =>
    `${appLinks.thread(role, ref)}?bookingId=${bookingId}` as const,
  /** `lost` is why the time that was picked before cannot be booked. */
  pickTime: (slug: string, serviceId: string, lost?: RefusalCode) =>
    `${appLinks.provider(slug)}/times?serviceId=${serviceId}${lost ? `&lost=${lost}` : ''}` as const,
};

export const APP_SCHEME = 'fullchair';

/** The app's screens that emails, QR codes and providers lead to. These addresses must keep working. */
export const appLinks = {
  provider: (slug: string) => `/p/${slug}` as const,
  checkout: (serviceId: string, start: string) =>
    `/checkout?serviceId=${serviceId}&start=${encodeURIComponent(start)}` as const,
  visit: (ref: string) => `/booking/${ref}` as const,
  appointment: (id: string) => `/appointment/${id}` as const,
  onboarding: () => '/onboarding' as const,
  plan: () => '/plan' as const,
  payouts: () => '/payouts' as const,
};

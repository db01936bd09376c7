import identity from '../identity.json' with { type: 'json' };

// In JSON so that the app's build config, which can't load TypeScript, reads the same values.
export const { scheme: APP_SCHEME, appId: APP_ID, linkedPaths: LINKED_PATHS } = identity;

/** The app's screens that emails, QR codes and providers lead to. These addresses must keep working. */
export const appLinks = {
  provider: (slug: string) => `/p/${slug}` as const,
  checkout: (serviceId: string, start: string) =>
    `/checkout?serviceId=${serviceId}&start=${encodeURIComponent(start)}` as const,
  visit: (ref: string) => `/booking/${ref}` as const,
  appointment: (id: string) => `/appointment/${id}` as const,
  thread: (as: 'pro' | 'client' | 'link', ref: string) => `/thread/${as}/${ref}` as const,
  sentDesign: (id: string) => `/design/${id}` as const,
  designRequest: (id: string) => `/design-requests/${id}` as const,
  /** Short enough for a message. It leads to checkout for the time that was suggested. */
  suggested: (code: string) => `/t/${code}` as const,
  onboarding: () => '/onboarding' as const,
  plan: () => '/plan' as const,
  payouts: () => '/payouts' as const,
};

import {
  bookingTerms,
  dateOf,
  datesFrom,
  depositFor,
  found,
  MINUTE,
  openSlots,
  Refusal,
  zonedTime,
} from '@fullchair/domain';
import type {
  Availability,
  Interval,
  Offer,
  Output,
  Request,
  RouteName,
  Service,
} from '@fullchair/domain';
import type { RouteHandlers } from '.';

type ComputedRoute =
  | 'getAvailability'
  | 'getFreeTimes'
  | 'getOffer'
  | 'checkout'
  | 'updateMe'
  | 'addService'
  | 'updatePolicy';

/** The response of each route that the in-memory API does not compute. */
export type FixedResponses = { [Name in Exclude<RouteName, ComputedRoute>]: Output<Name> };

/** Computes the booking flow with the domain's rules, and answers other routes from `responses`. */
export function createHandlers(initialResponses: FixedResponses): RouteHandlers {
  const responses = { ...initialResponses };
  const business = responses.getBusiness;
  const { timezone } = business;
  const now = Date.parse(responses.getHome.now);
  const today = dateOf(responses.getHome.now);
  const busy: Interval[] = [];

  function findService(serviceId: string): Service {
    return found(responses.listServices.find(({ id }) => id === serviceId));
  }

  function listStarts(serviceId: string, date: string): string[] {
    const starts = openSlots({
      ...findService(serviceId),
      timezone,
      from: date,
      days: 1,
      busy,
      now,
    });
    return starts.map((start) => zonedTime(start, timezone));
  }

  function getAvailability({
    serviceId,
    from = today,
    days,
  }: Request<'getAvailability'>): Availability {
    return {
      today,
      nextFrom: null,
      days: datesFrom(from, days).map((date) => ({
        date,
        hasHours: true,
        starts: listStarts(serviceId, date),
      })),
    };
  }

  function getOffer({ serviceId, start }: Request<'getOffer'>): Offer {
    const service = findService(serviceId);
    const deal = {
      priceCents: service.priceCents,
      depositCents: depositFor(service),
      needsCard: false,
      policy: responses.getPolicy,
    };
    const booking = { ...deal, start: Date.parse(start), servicePriceCents: deal.priceCents };
    return {
      provider: business,
      serviceName: service.name,
      start,
      deal,
      end: zonedTime(booking.start + service.durationMin * MINUTE, timezone),
      taxCents: 0,
      terms: bookingTerms({ business, booking }, now),
      intake: null,
      methods: deal.depositCents > 0 ? ['card', 'paypal'] : [],
    };
  }

  function checkout(request: Request<'checkout'>): Output<'checkout'> {
    const { start, end, methods } = getOffer(request);
    const { bufferMin } = findService(request.serviceId);
    if (!listStarts(request.serviceId, dateOf(start)).includes(start))
      throw new Refusal('slot_taken');
    busy.push({ start: Date.parse(start), end: Date.parse(end) + bufferMin * MINUTE });
    return {
      bookingId: responses.getVisit.id,
      payUrl: methods.length > 0 ? responses.payVisit.payUrl : null,
    };
  }

  const fixedNames = Object.keys(responses) as (keyof FixedResponses)[];
  const fixedHandlers = Object.fromEntries(fixedNames.map((name) => [name, () => responses[name]]));
  return {
    ...(fixedHandlers as unknown as Omit<RouteHandlers, ComputedRoute>),
    getAvailability,
    getFreeTimes: getAvailability,
    getOffer,
    checkout,
    updateMe(changes) {
      responses.getMe = { ...responses.getMe, ...changes };
      return responses.getMe;
    },
    addService(input) {
      const service = { ...input, id: crypto.randomUUID() };
      responses.listServices = [...responses.listServices, service];
      return service;
    },
    updatePolicy(policy) {
      responses.getPolicy = policy;
      return policy;
    },
  };
}

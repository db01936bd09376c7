import type { Access, Route, RouteOutput, RouteRequest } from '@fullchair/domain';
import type { UserRow } from '../db/tables/accounts';
import type { BusinessRow } from '../db/tables/businesses';
import type { Context } from './context';

export interface Caller {
  user: UserRow;
  sessionId: string;
  business: BusinessRow | null;
}

export type PublicContext = Context & Partial<Caller> & { ip: string };
export type UserContext = PublicContext & Caller;
export type ProContext = UserContext & { business: BusinessRow };

interface ContextByAccess extends Record<Access, Context> {
  public: PublicContext;
  user: UserContext;
  pro: ProContext;
}

/** One function for each of a group's routes. Its context already proves the route's access. */
export type Handlers<Routes extends Record<string, Route>> = {
  [Name in keyof Routes]: (
    ctx: ContextByAccess[Routes[Name]['access']],
    request: RouteRequest<Routes[Name]>,
  ) => Promise<
    RouteOutput<Routes[Name]> extends Record<string, never> ? void : RouteOutput<Routes[Name]>
  >;
};

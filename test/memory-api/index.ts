import { apiOver, contract, Refusal } from '@fullchair/domain';
import type { Api, Input, Output, Request, Route, RouteName, Topic } from '@fullchair/domain';
import { NoAnswer } from '../../apps/mobile/src/interfaces/backend';
import type { Backend } from '../../apps/mobile/src/interfaces/backend';

export type RouteHandlers = { [Name in RouteName]: (request: Request<Name>) => Output<Name> };

const FAILURES = {
  timeout: () => new NoAnswer('timeout'),
  unauthorized: () => new Refusal('signed_out'),
  conflict: () => new Refusal('slot_taken'),
};

function parseRequest({ params, input }: Route, value: object): object {
  const results = [params, input].map((schema) => schema?.safeParse(value));
  const error = results.find((result) => result?.error)?.error;
  if (error) throw new Refusal('invalid_input', error.issues[0]?.message);
  return Object.assign({}, ...results.map((result) => result?.data));
}

/** An in-memory backend. Requests and responses are validated against the contract. */
export class MemoryBackend implements Backend {
  /** Makes each listed route fail until its entry is deleted. */
  readonly failures: Partial<Record<RouteName, keyof typeof FAILURES>> = {};
  readonly calls: { name: RouteName; input: Input<RouteName> }[] = [];
  readonly handlers: RouteHandlers;
  private readonly listeners = new Set<(topics: readonly Topic[]) => void>();

  constructor(handlers: RouteHandlers) {
    this.handlers = handlers;
  }

  api(token: string | null): Api {
    return apiOver(async (name, input) => {
      const route: Route = contract[name];
      const failure = this.failures[name];
      this.calls.push({ name, input });
      if (failure) throw FAILURES[failure]();
      if (route.access !== 'public' && !token) throw FAILURES.unauthorized();
      return route.output.parse(this.handlers[name](parseRequest(route, input) as never));
    });
  }

  listen(_token: string, onChange: (topics: readonly Topic[]) => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  publishUpdate(topic: Topic): void {
    for (const onChange of this.listeners) onChange([topic]);
  }
}

import type { Api, Topic } from '@fullchair/domain';

export interface Backend {
  /** The API as the holder of `token`, or as a guest. */
  api(token: string | null): Api;
  /** Reports what changes on the server until the returned function is called. */
  listen(token: string, onChange: (topics: readonly Topic[]) => void): () => void;
}

/** A call got no answer, so it may or may not have happened. */
export class NoAnswer extends Error {
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: NoAnswer['reason']) {
    super(reason);
    this.reason = reason;
  }
}

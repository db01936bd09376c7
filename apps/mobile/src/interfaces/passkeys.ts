type Options = Record<string, unknown>;
type Credential = { id: string };

/** Each ceremony gives null if the person backs out. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: Options): Promise<Credential | null>;
  get(options: Options): Promise<Credential | null>;
}

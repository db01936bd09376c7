export interface Email {
  /** The same for every try at one email, so that an inbox can drop a repeat. */
  key: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  calendar?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

export interface Mail {
  send(email: Email): Promise<void>;
}

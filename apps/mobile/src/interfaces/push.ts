export interface PlannedNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Push {
  /** Asks permission if it hasn't been asked, and says whether notifications can be shown. */
  register(): Promise<boolean>;
  /** Replaces every notification that is planned on this device. */
  schedule(notifications: PlannedNotification[]): Promise<void>;
  /** Reports each tapped notification's `path`, the launching one included. Returns an unsubscriber. */
  subscribeToTaps?(openPath: (path: string) => void): () => void;
}

/** A notice that the device shows at a set time, also while the app is closed. */
export interface TimedNotice {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since 1970. */
  at: number;
  /** The screen that a tap on it opens. */
  path?: string;
}

export interface ReceivedNotice extends Pick<TimedNotice, 'title' | 'body' | 'path'> {
  /** The member tapped it. Otherwise it came while the app was in view, for the app to show. */
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission. Null if that is denied, or if the platform gives no token. */
  register(): Promise<string | null>;
  /** Returns a function that stops it. */
  onReceive(handler: (notice: ReceivedNotice) => void): () => void;
  /** Gives up the token, and takes back every notice. */
  unregister(): Promise<void>;
  /** Replaces the due-task notices, soonest first. One whose time has passed is not set anew. */
  schedule(notices: readonly TimedNotice[]): Promise<void>;
}

/** Notices for cooking timers. Neither call fails: without permission, nothing is shown. */
export interface Alarms {
  /** Replaces the alarm with the same id. */
  set(notice: TimedNotice): Promise<void>;
  cancel(id: string): Promise<void>;
}

const nothing = async (): Promise<void> => {};

/** A browser cannot schedule a notice, so tasks and timers show in the app only. */
export const withoutNotices: { push: PushService; alarms: Alarms } = {
  push: {
    register: async () => null,
    onReceive: () => () => {},
    unregister: nothing,
    schedule: nothing,
  },
  alarms: { set: nothing, cancel: nothing },
};

import type { Files } from './files';
import type { Notifier } from './notifier';
import type { RateSource } from './rateSource';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds the encryption key, as hex, and nothing else. */
export interface Keystore {
  read(): Promise<string | null>;
  write(key: string): Promise<void>;
  remove(): Promise<void>;
}

/** Both in milliseconds. The user can change `now`; `monotonic` stops while the phone sleeps. */
export interface Clock {
  now(): number;
  monotonic(): number;
}

export type Presence = 'active' | 'inactive' | 'background';

export interface AppPresence {
  current(): Presence;
  subscribe(listener: (presence: Presence) => void): () => void;
}

export interface Biometrics {
  /** Strong biometrics are there and enrolled. Never rejects. */
  isAvailable(): Promise<boolean>;
  /** True only on a match. Never rejects. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

export interface Region {
  languages: string[];
  country: string | null;
  decimalMark: string | null;
  groupMark: string | null;
}

/** Everything that the app needs from outside. Each entry point builds its own. */
export interface Services {
  appVersion: string;
  storage: KeyValueStore;
  keystore: Keystore;
  clock: Clock;
  presence: AppPresence;
  region(): Region;
  rateSource: RateSource;
  notifier: Notifier;
  biometrics: Biometrics;
  /** Keeps the app's picture out of the app switcher. Never rejects. */
  setScreenPrivate(isPrivate: boolean): Promise<void>;
  files: Files;
}

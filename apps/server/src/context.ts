import type { Instant } from '@sales-proposal/core';
import type { Database } from './database/tables';
import type { InTurn } from './heavy-work/fair-queue';
import type { HeavyWork } from './heavy-work/pool';
import type { Settings } from './settings';

/** All that an operation needs from outside. */
export interface Context {
  db: Database;
  settings: Settings;
  now: () => Instant;
  /** The base of shared links. It is never taken from a request. */
  publicUrl: () => string;
  /** Generated with the database. It keys hashes that must not be guessable. */
  secret: string;
  inTurn: InTurn;
  /** Call it inside `inTurn`. */
  heavyWork: HeavyWork;
}

/** A context that reads and writes one provider's records. */
export interface ProviderContext extends Context {
  providerId: string;
}

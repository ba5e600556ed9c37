import type {
  Authorisation,
  Brand,
  Instant,
  Proposal,
  Service,
  tallyFacts,
  ViewEvent,
} from '@sales-proposal/core';
import type { Kysely } from 'kysely';

/** A record as its row holds it: flags as 0 or 1, since SQLite has no booleans, and nested values as JSON. */
export type Row<Shape> = {
  [Key in keyof Shape]: NonNullable<Shape[Key]> extends boolean
    ? number
    : NonNullable<Shape[Key]> extends object
      ? string | Extract<Shape[Key], null>
      : Shape[Key];
};

export function toRow<Shape extends object>(record: Shape): Row<Shape> {
  const stored = (value: unknown) => {
    if (typeof value === 'boolean') return Number(value);
    return value && typeof value === 'object' ? JSON.stringify(value) : value;
  };
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, stored(value)])) as Row<Shape>;
}

interface Owned {
  providerId: string;
}

/** The value of the provider's change counter when the row was last written. */
interface InFeed {
  seq: number;
}

export interface Tables {
  installation: { secret: string; feedEpoch: string };
  providers: Row<Brand> &
    InFeed & {
      id: string;
      authSubject: string;
      createdAt: Instant;
      logoFile: string | null;
      logoShape: string | null;
      changeCounter: number;
    };
  accounts: Owned & { id: string; email: string; passwordHash: string };
  sessions: Owned & { tokenHash: string; expiresAt: Instant };
  guesses: { account: string; address: string; tries: number; expiresAt: Instant };
  images: Owned & { file: string; bytes: Buffer };
  services: Row<Service> & InFeed;
  proposals: Row<Omit<Proposal, 'status' | 'url' | 'authorisation'>> & ReturnType<typeof tallyFacts> & InFeed;
  authorisations: Row<Authorisation> & Owned;
  events: Row<Omit<ViewEvent, 'selected'>> & Owned & { selected: number | null };
  deletions: Owned & InFeed & { kind: 'service' | 'proposal'; id: string };
  replies: Owned & { key: string; request: string; body: string; expiresAt: Instant };
  ownerTickets: Owned & { tokenHash: string; publicToken: string; expiresAt: Instant };
}

export type Database = Kysely<Tables>;

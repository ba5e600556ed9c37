import type { Instant, PlainKind, RecordKind, tallyFacts } from '@sales-proposal/core';
import type { Kysely } from 'kysely';

interface Owned {
  providerId: string;
}

/** The value of the provider's change counter when the row was last written. */
interface InFeed {
  seq: number;
}

/** A record's own fields are JSON, read through `upgrade`. The columns beside it are only what queries need. */
interface Stored {
  record: string;
}

export interface Tables {
  installation: { secret: string; feedEpoch: string };
  providers: Stored &
    InFeed & {
      id: string;
      authSubject: string;
      createdAt: Instant;
      logoFile: string | null;
      logoShape: string | null;
      changeCounter: number;
    };
  accounts: Owned & {
    id: string;
    email: string;
    passwordHash: string;
    recoveryHash: string | null;
    sharedEmail: string | null;
  };
  sessions: Owned & { tokenHash: string; startedAt: Instant | null; expiresAt: Instant };
  deletedAccounts: { mark: string };
  guesses: { account: string; address: string; tries: number; expiresAt: Instant };
  /** `usedAt` is when it was uploaded, or when a sweep last found it in use. */
  images: Owned & InFeed & Stored & { id: string; byteCount: number; usedAt: Instant };
  imageFiles: Owned & { imageId: string; file: string; bytes: Buffer };
  records: Owned & InFeed & Stored & { kind: PlainKind; id: string; sortOrder: number };
  proposals: Owned &
    InFeed &
    Stored &
    ReturnType<typeof tallyFacts> & {
      id: string;
      publicToken: string | null;
      createdAt: Instant;
      expiresAt: Instant;
      number: number | null;
      dealId: string | null;
    };
  authorisations: Owned & Stored & { proposalId: string };
  events: Owned & Stored & { proposalId: string; position: number; sessionId: string };
  deletions: Owned & InFeed & { kind: RecordKind; id: string; lineage: string };
  eras: Owned & { era: string; firstSeq: number; lastSeq: number };
  replies: Owned & {
    key: string;
    request: string;
    body: string;
    expiresAt: Instant;
    /** The record that a whole reply holds. */
    recordId: string | null;
    /** The reply from which `body` is a difference. */
    baseKey: string | null;
  };
  ownerTickets: Owned & { tokenHash: string; publicToken: string; expiresAt: Instant };
}

export type Database = Kysely<Tables>;

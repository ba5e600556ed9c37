import { timingSafeEqual } from 'node:crypto';
import type { Proposal } from '@sales-proposal/core';
import { fingerprintOf } from '../public/fingerprint';
import { keyedHash } from '../tokens';

/** Vouches that this installation gave this provider's proposal its link and, if it has one, its agreement. */
export const sealOf = (secret: string, { providerId, id, publicToken, agreement }: Proposal) =>
  keyedHash(
    secret,
    JSON.stringify(['seal', providerId, id, publicToken, agreement?.frozen.fingerprint ?? null]),
  );

export function sealHolds(secret: string, proposal: Proposal) {
  const [given, expected] = [Buffer.from(proposal.seal ?? ''), Buffer.from(sealOf(secret, proposal))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return false;
  if (!proposal.agreement) return proposal.authorisedAt === null;
  const { fingerprint, ...signed } = proposal.agreement.frozen;
  return fingerprintOf(signed) === fingerprint && proposal.authorisedAt === signed.signedAt;
}

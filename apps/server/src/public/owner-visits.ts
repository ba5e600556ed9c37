import { later } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import { bearerToken, providerOfSession } from '../accounts/sessions';
import type { Context, ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { loadProposal } from '../proposals/store';
import { hashToken, keyedHash, randomToken } from '../tokens';

const TICKET_MS = 60_000;
/** The longest that browsers keep a cookie: 400 days. */
const COOKIE_SECONDS = 34_560_000;

/** Marks a browser as one provider's own. It grants nothing, and cannot be made for another provider. */
const ownerCookie = ({ secret }: Context, providerId: string) =>
  `o${keyedHash(secret, `owner ${providerId}`).slice(0, 24)}=1`;

export async function issueOwnerLink(context: ProviderContext, proposalId: string) {
  const { db, providerId, now, publicUrl } = context;
  const { sentAt, publicToken } = await loadProposal(context, proposalId);
  if (!sentAt || !publicToken) throw new Refusal(409, 'proposal_unshared');

  const ticket = randomToken();
  await db
    .insertInto('ownerTickets')
    .values({ tokenHash: hashToken(ticket), providerId, publicToken, expiresAt: later(now(), TICKET_MS) })
    .execute();
  return { url: `${publicUrl()}/o/${ticket}` };
}

export async function redeemOwnerTicket(context: Context, ticket: string) {
  const redeemed = await context.db
    .deleteFrom('ownerTickets')
    .where('tokenHash', '=', hashToken(ticket))
    .where('expiresAt', '>', context.now())
    .returning(['providerId', 'publicToken'])
    .executeTakeFirst();
  if (!redeemed) return undefined;

  const secure = context.publicUrl().startsWith('https:') ? '; Secure' : '';
  return {
    path: `/p/${redeemed.publicToken}`,
    cookie: `${ownerCookie(context, redeemed.providerId)}; Path=/p; Max-Age=${COOKIE_SECONDS}; HttpOnly; SameSite=Lax${secure}`,
  };
}

export async function isOwnerVisit(context: Context, request: FastifyRequest, providerId: string) {
  if (request.headers.cookie?.includes(ownerCookie(context, providerId))) return true;
  return (await providerOfSession(context, bearerToken(request))) === providerId;
}

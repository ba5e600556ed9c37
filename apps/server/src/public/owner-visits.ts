import { later } from '@sales-proposal/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { bearerToken, findSession } from '../accounts/sessions';
import type { Context, ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { loadProposal } from '../proposals/store';
import { hashToken, keyedHash, randomToken } from '../tokens';

const TICKET_MS = 60_000;
/** The longest that browsers keep a cookie: 400 days. */
const COOKIE_SECONDS = 34_560_000;

/** Marks a browser as one provider's own. It grants nothing, and cannot be made for another provider. */
const ownerCookieName = ({ secret }: Context, providerId: string) =>
  `o${keyedHash(secret, `owner ${providerId}`).slice(0, 24)}`;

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

/** Spends a ticket, marks the browser that brought it, and gives the path of the proposal's page. */
export async function redeemOwnerTicket(context: Context, reply: FastifyReply, ticket: string) {
  const redeemed = await context.db
    .deleteFrom('ownerTickets')
    .where('tokenHash', '=', hashToken(ticket))
    .where('expiresAt', '>', context.now())
    .returning(['providerId', 'publicToken'])
    .executeTakeFirst();
  if (!redeemed) return undefined;

  reply.setCookie(ownerCookieName(context, redeemed.providerId), '1', {
    path: '/p',
    maxAge: COOKIE_SECONDS,
    httpOnly: true,
    sameSite: 'lax',
    secure: context.publicUrl().startsWith('https:'),
  });
  return `/p/${redeemed.publicToken}`;
}

export async function isOwnerVisit(context: Context, request: FastifyRequest, providerId: string) {
  if (request.cookies[ownerCookieName(context, providerId)]) return true;
  return (await findSession(context, bearerToken(request)))?.providerId === providerId;
}

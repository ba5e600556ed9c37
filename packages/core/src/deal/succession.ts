// Which version a draft may follow, and how it moves on to another when the deal has gone ahead without it.
import { isEqual, omit } from 'es-toolkit';
import type { Offer } from '../offer/offer';
import type { ProblemCode } from '../problems/messages';
import { type Proposal, withSelection } from '../proposal/proposal';
import { isOpen } from '../proposal/status';
import { carrySelection, initialSelection } from '../selection/selection';
import { NO_SUCCESSION, successionSchema } from './schema';
import { amendmentOf, revisionOf, whyNotReplaceable } from './versions';

export const followedIdOf = ({ replaces, amends }: Pick<Offer, 'replaces' | 'amends'>) => replaces ?? amends;

/** Why a draft cannot be shared as the next of a deal's versions. */
export function whyNotNext({ replaces, amends }: Offer, versions: Proposal[]): ProblemCode | null {
  const replaced = versions.find(({ id }) => id === replaces);
  const refusal = replaced && whyNotReplaceable(replaced);
  if (refusal || !amends) return refusal ?? null;
  if (versions.some(({ id, amendedBy }) => id === amends && amendedBy)) return 'proposal_amended';
  return versions.some(({ id, status }) => isOpen(status) && id !== replaces) ? 'amendment_open' : null;
}

/** The version that any further one must follow, given all in order. A lost deal has none. */
export const currentVersion = (versions: Proposal[]) =>
  versions.filter(({ cancelledAt }) => !cancelledAt).at(-1);

/** An offer as the revision of `target`, or as its amendment if that is signed. With no target it stands alone. */
export function asSuccessor(offer: Offer, target: Proposal | undefined): Offer {
  const own = { ...offer, conflictsWith: null };
  if (target?.offer.currency !== offer.currency) return { ...own, ...NO_SUCCESSION };
  const selection = offer.holdsClientChoices
    ? initialSelection(offer)
    : carrySelection(target.offer, target.selection, offer).selection;
  const { amends, amendedTotal } = target.offer;
  const from = withSelection({ ...target, offer: { ...own, amends, amendedTotal } }, selection);
  const next = target.authorisedAt
    ? { ...amendmentOf(from, offer.validUntil), amendedTotal: target.breakdown.total }
    : revisionOf(from, offer.validUntil);
  return { ...next, versionNote: offer.versionNote };
}

const NOT_OFFERED = ['validUntil', 'conflictsWith', ...successionSchema.keyof().options] as const;

export const onlyExtends = (offer: Offer, before: Offer) =>
  offer.validUntil > before.validUntil && isEqual(omit(offer, NOT_OFFERED), omit(before, NOT_OFFERED));

import { endOfDay, type Instant } from '../dates/calendar';
import { roundAmount } from '../money/amount';
import type { Line, Proposal } from '../schemas/proposal';
import type { ProposalContent } from '../schemas/proposal-content';
import { CHOICE_RULES, initialChoice, settleGroups, totalsOf } from './choices';
import { statusAt } from './status';

type History = Omit<
  Proposal,
  | Exclude<keyof ProposalContent, 'lines'>
  | keyof ReturnType<typeof totalsOf>
  | 'status'
  | 'expiresAt'
  | 'updatedAt'
>;

/** Carries the client's choice onto each edited line, unless the edit changed the rules for that choice. */
function editedLines(before: History, content: ProposalContent): Line[] {
  const earlier = new Map(before.sentAt ? before.lines.map((line) => [line.id, line]) : []);
  return settleGroups(
    content.lines.map((line) => {
      const old = earlier.get(line.id);
      const kept = old && CHOICE_RULES.every((rule) => old[rule] === line[rule]) ? old : undefined;
      const { clientSelected, clientQuantity } = kept ?? initialChoice(line);
      const resetAtRevision = before.sentAt && !kept ? before.revision + 1 : kept?.resetAtRevision;
      return {
        ...line,
        proposalId: before.id,
        unitPrice: roundAmount(line.unitPrice, content.currency),
        clientSelected,
        clientQuantity,
        clientReviewed: old?.clientReviewed ?? false,
        ...(resetAtRevision && { resetAtRevision }),
      };
    }),
  );
}

/** The proposal after a provider's edit. The server and an offline phone both use it, so they agree. */
export function applyContent(before: History, content: ProposalContent, now: Instant): Proposal {
  const edited = {
    ...before,
    ...content,
    lines: editedLines(before, content),
    expiresAt: endOfDay(content.validUntil, content.timeZone),
    updatedAt: now,
  };
  return { ...edited, ...totalsOf(edited), status: statusAt(edited, now) };
}

export function createDraft(
  identity: Pick<Proposal, 'id' | 'providerId' | 'publicToken'>,
  content: ProposalContent,
  now: Instant,
): Proposal {
  const history: History = {
    ...identity,
    url: null,
    revision: 1,
    lines: [],
    authorisation: null,
    createdAt: now,
    sentAt: null,
    firstViewedAt: null,
    authorisedAt: null,
    cancelledAt: null,
    openCount: 0,
    eventCount: 0,
    lastEventType: null,
    lastEventAt: null,
  };
  return applyContent(history, content, now);
}

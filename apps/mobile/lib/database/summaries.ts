import {
  choiceOn,
  type EventType,
  fold,
  foldAll,
  formatNumber,
  initialSelection,
  type Instant,
  type Proposal,
  tallyFacts,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { dealFacts } from './deal-facts';
import { insertRows, type Sql } from './sql';

export type Activity = EventType | 'edited' | 'sent' | 'cancelled';

function lastActivity(proposal: Proposal): { activity: Activity; activityAt: Instant } {
  if (proposal.cancelledAt) return { activity: 'cancelled', activityAt: proposal.cancelledAt };
  if (proposal.lastEventType && proposal.lastEventAt)
    return { activity: proposal.lastEventType, activityAt: proposal.lastEventAt };
  return {
    activity: proposal.sentAt === proposal.updatedAt ? 'sent' : 'edited',
    activityAt: proposal.updatedAt,
  };
}

/** What became of each line that a client was offered. Lines count as one service by its id, else by their name. */
function lineFacts({ offer, selection, reviewedLineIds, sentAt, authorisedAt }: Proposal) {
  if (!sentAt) return [];
  const offered = initialSelection(offer);
  return offer.lines.map((line) => {
    const { selected } = choiceOn(selection, line);
    const changed = selected !== choiceOn(offered, line).selected;
    return {
      service: line.serviceId ?? fold(line.nameSnapshot),
      name: line.nameSnapshot,
      reviewed: Number(reviewedLineIds.includes(line.id)),
      added: Number(changed && selected),
      dropped: Number(changed && !selected),
      signed: Number(authorisedAt !== null && selected),
    };
  });
}

function summarise(proposal: Proposal) {
  const { offer, deal, number, version, authorisedAt } = proposal;
  const numbers = number === null ? null : `${formatNumber(number)} ${number} #${number} v${version}`;
  const counted = tallyFacts(proposal);
  return {
    ...pick(proposal, ['id', 'expiresAt', 'sentAt', 'firstViewedAt', 'openCount']),
    ...pick(offer, ['title', 'clientName', 'clientCompany', 'validUntil']),
    ...counted,
    ...dealFacts(proposal),
    ...lastActivity(proposal),
    total: proposal.breakdown.total,
    msToSign:
      counted.dealSentAt && authorisedAt
        ? Date.parse(deal?.signedAt ?? authorisedAt) - Date.parse(counted.dealSentAt)
        : null,
    // Sharing or cancelling a copy settles it.
    conflictsWith: proposal.sentAt || proposal.cancelledAt ? null : offer.conflictsWith,
    searchText: foldAll(offer.clientName, offer.clientCompany, offer.title, numbers),
    clientText: foldAll(offer.clientName, offer.clientCompany),
    lineFacts: lineFacts(proposal),
  };
}

export type Summary = ReturnType<typeof summarise>;

export const saveSummaries = (sql: Sql, proposals: Proposal[]) =>
  insertRows(sql, 'summaries', proposals.map(summarise));

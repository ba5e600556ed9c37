import {
  type EventType,
  fold,
  foldAll,
  type Instant,
  type Proposal,
  tallyFacts,
  withInitialChoices,
} from '@sales-proposal/core';
import { insertRows, type Sql } from './database';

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
function lineFacts({ lines, sentAt, authorisedAt }: Proposal) {
  if (!sentAt) return [];
  const offered = withInitialChoices(lines);
  return lines.map((line, index) => {
    const changed = line.clientSelected !== offered[index]?.clientSelected;
    return {
      service: line.serviceId ?? fold(line.nameSnapshot),
      name: line.nameSnapshot,
      reviewed: Number(line.clientReviewed),
      added: Number(changed && line.clientSelected),
      dropped: Number(changed && !line.clientSelected),
      signed: Number(authorisedAt !== null && line.clientSelected),
    };
  });
}

function summarise(proposal: Proposal) {
  const {
    id,
    title,
    clientName,
    clientCompany,
    currency,
    total,
    validUntil,
    expiresAt,
    sentAt,
    firstViewedAt,
    authorisedAt,
    openCount,
  } = proposal;
  return {
    ...{ id, title, clientName, currency, total, validUntil, expiresAt, sentAt, firstViewedAt, openCount },
    ...tallyFacts(proposal),
    ...lastActivity(proposal),
    msToSign: sentAt && authorisedAt ? Date.parse(authorisedAt) - Date.parse(sentAt) : null,
    searchText: foldAll(clientName, clientCompany, title),
    clientText: foldAll(clientName, clientCompany),
    lineFacts: lineFacts(proposal),
  };
}

export type Summary = ReturnType<typeof summarise>;

export const saveSummaries = (sql: Sql, proposals: Proposal[]) =>
  insertRows(sql, 'summaries', proposals.map(summarise));

import { DAY_MS, later, periodSpan, toFlat } from '@sales-proposal/core';
import { aLine, aProposal, NOW, anOffer } from '@sales-proposal/core/testing';
import { readAgenda, readHolder } from '@/lib/database/agenda';
import { findClients, readClientTotals } from '@/lib/database/clients';
import { refreshDerived } from '@/lib/database/derived';
import * as figures from '@/lib/database/figures';
import { readMarks } from '@/lib/database/marks';
import { awaitsFeed, listLost } from '@/lib/database/held';
import { readNeeds } from '@/lib/database/needs-you';
import { noteNews, readUnannounced } from '@/lib/database/news';
import { readLosses, readWins } from '@/lib/database/outcomes';
import { latestPerClient, listOfClient, listProposals, readListed } from '@/lib/database/proposal-list';
import { enqueue } from '@/lib/database/queue';
import { readProposals } from '@/lib/database/records';
import { proposalEdit } from '@/lib/sync/change';
import { asArrivals, receive } from '@/lib/sync/receive';
import { openWorkspace } from '@/lib/workspace';

const BRAND = { currency: 'MXN', timeZone: 'America/Mexico_City' };
const TODAY = NOW.slice(0, 10);
const span = periodSpan('all', NOW, BRAND.timeZone);
const list = (filter) => (sql) => listProposals(sql, { span, status: null, search: '', ...filter }, NOW, 30);

/** What the screens and the sync ask of the database. */
export const QUERIES = {
  'one proposal': (sql) => Promise.all([readProposals(sql, 'provider', ['7']), readListed(sql, '7', NOW)]),
  'a save': async (sql) => {
    await enqueue(sql, [proposalEdit('0', anOffer(), { revision: 1, status: 'draft' })], NOW);
    await refreshDerived(sql, 'provider', ['0']);
  },
  'a deletion': (sql) => refreshDerived(sql, 'provider', ['gone']),
  'an idle poll': (sql) => Promise.all([readUnannounced(sql), awaitsFeed(sql), listLost(sql)]),
  'the list': list({}),
  'a status that none has': list({ status: 'cancelled' }),
  'a currency that none has': list({ currency: 'USD' }),
  'a search that finds nothing': list({ search: 'zzz' }),
  'the status cards': (sql) => figures.readTally(sql, span, NOW, BRAND.currency),
  'the median': (sql) => figures.readMedianMsToSign(sql, span, 2500),
  'monthly totals': (sql) => figures.readMonthlyAuthorised(sql, 12, NOW, BRAND),
  'needs you': (sql) => readNeeds(sql, NOW, 3),
  "one proposal's marks": (sql) => readMarks(sql, ['7']),
  'coming up': (sql) => readAgenda(sql, { from: TODAY, onlySigned: true }, NOW, 3),
  'the agenda': (sql) => readAgenda(sql, { from: TODAY }, NOW, 30),
  'who holds a day': (sql) => readHolder(sql, TODAY, '0', NOW),
  'clients that match': (sql) => findClients(sql, 'cli', 3),
  'a client that none is': (sql) => findClients(sql, 'zzz', 3),
  'one client': (sql) => Promise.all([readClientTotals(sql, '7'), listOfClient(sql, '7', NOW, 30)]),
  'reasons for losing': (sql) => readLosses(sql, span, NOW),
  'price moves and margin': (sql) => readWins(sql, span, BRAND.currency),
  'recent clients': (sql) => latestPerClient(sql, '', '0', 4),
  'the funnel': (sql) => figures.readFunnel(sql, span),
  'outcomes by service': (sql) => figures.readServiceOutcomes(sql, span),
};

/** A phone with 10,000 proposals of five lines, ten a day, evenly draft, sent, viewed and signed. */
export async function openLongHistory() {
  const workspace = await openWorkspace({ providerId: 'provider', api: null, onCommit: async () => {} });
  const model = aProposal({
    lines: ['Menu', 'Bar', 'Flowers', 'Band', 'Cake'].map((nameSnapshot) => aLine({ nameSnapshot })),
  });
  const proposals = Array.from({ length: 10_000 }, (_, index) => {
    const createdAt = later(NOW, (-index * DAY_MS) / 10);
    const [sentAt, firstViewedAt, authorisedAt] = [1, 2, 3].map((stage) =>
      index % 4 >= stage ? later(createdAt, stage * index) : null,
    );
    return {
      ...toFlat(model),
      ...{ createdAt, sentAt, firstViewedAt, authorisedAt },
      id: String(index),
      clientName: `Client ${index % 2000}`,
      eventDate: later(createdAt, 90 * DAY_MS).slice(0, 10),
      lastLateVisitAt: index % 100 === 2 ? later(createdAt, 20 * DAY_MS) : null,
      updatedAt: createdAt,
      expiresAt: later(createdAt, 15 * DAY_MS),
    };
  });
  await workspace.write(async (transaction) => {
    await receive(transaction, 'proposal', asArrivals(proposals), 'feed');
    await noteNews(transaction, proposals, { isFirstSync: true });
  });
  return workspace;
}

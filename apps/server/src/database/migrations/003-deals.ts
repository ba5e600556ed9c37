// Gives each proposal that was already shared its number, in order of sending, and the columns that find a deal.
import type { Kysely, Migration } from 'kysely';

interface Tables {
  providers: { id: string; record: string; seq: number; changeCounter: number };
  proposals: {
    providerId: string;
    id: string;
    record: string;
    seq: number;
    createdAt: string;
    sentAt: string | null;
    number: number | null;
    dealId: string | null;
  };
}

const withFields = (record: string, fields: object) => JSON.stringify({ ...JSON.parse(record), ...fields });

/** Each numbered proposal takes a new place in the feed, so that phones hear of its number. */
async function numberProposals(db: Kysely<Tables>, provider: Tables['providers']) {
  const own = db.selectFrom('proposals').where('providerId', '=', provider.id);
  const shared = await own
    .select('id')
    .where('sentAt', 'is not', null)
    .orderBy('sentAt')
    .orderBy('createdAt')
    .execute();
  if (shared.length === 0) return;

  for (const [index, { id }] of shared.entries()) {
    const { record } = await own.select('record').where('id', '=', id).executeTakeFirstOrThrow();
    const number = index + 1;
    await db
      .updateTable('proposals')
      .set({
        number,
        dealId: id,
        seq: provider.changeCounter + number,
        record: withFields(record, { number }),
      })
      .where((row) => row.and({ providerId: provider.id, id }))
      .execute();
  }
  const seq = provider.changeCounter + shared.length;
  await db
    .updateTable('providers')
    .set({ seq, changeCounter: seq, record: withFields(provider.record, { nextNumber: shared.length + 1 }) })
    .where('id', '=', provider.id)
    .execute();
}

export const deals: Migration = {
  async up(db: Kysely<Tables>) {
    const proposals = db.schema.alterTable('proposals');
    await proposals.addColumn('number', 'integer').execute();
    await proposals.addColumn('dealId', 'text').execute();
    for (const provider of await db.selectFrom('providers').selectAll().execute())
      await numberProposals(db, provider);

    await proposals.renameColumn('sentAt', 'dealSentAt').execute();
    for (const column of ['number', 'dealId'])
      await db.schema
        .createIndex(`proposals_by_${column}`)
        .on('proposals')
        .columns(['providerId', column])
        .execute();
  },
};

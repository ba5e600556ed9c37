import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { temporaryFolder } from '../testing/installation';
import { serverForFile } from '../testing/use-server';

// The fixture is never written again. It stands for the installations that every later migration must carry along.
const DATA_DIR = temporaryFolder();
copyFileSync(new URL('fixtures/format-001.sqlite', import.meta.url), join(DATA_DIR, 'proposals.sqlite'));
const migrated = await serverForFile({ environment: { DATA_DIR } });
const fresh = await serverForFile();

it('opens a database of the first format with its account, records and links intact', async () => {
  migrated.clock.stopAt('2027-01-08T18:00:00Z');
  const provider = migrated.as(
    await migrated.post('/auth/signin', { email: 'ventas@example.com', password: PASSWORD }),
  );
  const feed = await provider.get('/changes');
  const byStatus = Object.fromEntries(feed.proposals.map((proposal) => [proposal.status, proposal]));

  expect({ ...feed, ...byStatus }).toMatchObject({
    provider: { businessName: 'Fiestas Lulú 🎉', taxRate: '0.16' },
    services: [{ name: 'Menú', unitPrice: '1000.00' }],
    deleted: [{ kind: 'proposal' }],
    draft: { title: 'Bautizo', total: '1740.00' },
    authorised: {
      authorisation: { totalAtSigning: '1740.00', signatureSvg: expect.stringContaining('M100 200') },
    },
  });
  expect((await fetch(feed.provider.logoUrl)).status).toBe(200);
  expect((await migrated.visit(byStatus.authorised).page()).body).toContain('1,740.00');
  expect((await migrated.visit(byStatus.viewed).sign()).status).toBe(200);
});

it('gives it the tables and indexes of a new database, so no released migration was edited', async () => {
  const schemaOf = async ({ context }) =>
    (await sql`select sql from sqlite_schema order by name`.execute(context.db)).rows;
  expect(await schemaOf(migrated)).toEqual(await schemaOf(fresh));
});

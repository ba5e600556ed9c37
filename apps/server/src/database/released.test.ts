import { hash } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstFormatLogoId } from '@sales-proposal/core';
import canonicalize from 'canonicalize';
import { sql } from 'kysely';
import pg from 'pg';
import { beforeEach, describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { newInstallation, onPostgres } from '../testing/installation';
import { amountsOn } from '../testing/page-text';
import { serverForFile } from '../testing/use-server';

// Version 0.1.0 wrote one installation on each database, and gave the same replies on both. None is written again.
const fixture = (name) => new URL(`fixtures/release-0.1.0/${name}`, import.meta.url);

/** The one field that has changed since, as the changelog says. An agreement stays as it was signed. */
function withTodaysNames(key, value) {
  if (key === 'agreement' || value?.taxIncluded === undefined) return value;
  const { taxIncluded, ...others } = value;
  return key === 'reply' ? others : { ...others, pricesIncludeTax: taxIncluded && value.taxRate === null };
}
const released = JSON.parse(readFileSync(fixture('replies.json'), 'utf8'), withTodaysNames);

async function serverOnReleasedData() {
  const installation = await newInstallation();
  if (onPostgres) {
    const client = new pg.Client(installation.DATABASE_URL);
    await client.connect();
    await client.query(readFileSync(fixture('postgres.sql'), 'utf8')).finally(() => client.end());
  } else copyFileSync(fixture('proposals.sqlite'), join(installation.DATA_DIR, 'proposals.sqlite'));

  const server = await serverForFile({
    environment: { ...installation, PUBLIC_URL: 'https://quotes.example.com' },
  });
  beforeEach(() => server.clock.stopAt(released.now));
  return server;
}

const untouched = await serverOnReleasedData();
const inUse = await serverOnReleasedData();
const fresh = await serverForFile();

const replyTo = (account, wanted) => account.replies.find(({ path }) => path === wanted).body;
const proposalsOf = (account) => replyTo(account, '/proposals').items;
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

describe.each(released.accounts)('the account of $email', (account) => {
  const phone = untouched.as(account.session);

  it.each(account.replies)('gets the same reply to $path', async ({ path, status, body }) => {
    expect(await phone.send('GET', path)).toMatchObject({ status, body });
  });

  it('has the same records in its feed, and its phone keeps its place there', async () => {
    const feed = await phone.get('/changes');
    expect(feed.provider).toMatchObject(replyTo(account, '/provider'));
    for (const [found, expected] of [
      [feed.services, replyTo(account, '/services').items],
      [feed.proposals, proposalsOf(account)],
      [feed.deleted, account.deleted],
    ]) {
      expect(found).toHaveLength(expected.length);
      expect(byId(found)).toMatchObject(byId(expected));
    }
    expect((await phone.get(`/changes?since=${account.cursor}`)).reset).toBe(false);
  });

  it('signs in with its password', async () => {
    const session = await inUse.post('/auth/signin', { email: account.email, password: PASSWORD });
    expect(session.providerId).toBe(account.session.providerId);
  });

  const open = proposalsOf(account).filter(({ status }) => ['sent', 'viewed'].includes(status));
  it.each(open)('has $title signed at its old figures', async (proposal) => {
    const { subtotal, discount, tax, total, deposit } = proposal;
    expect(await inUse.visit(proposal).sign()).toMatchObject({
      status: 200,
      body: { totalAtSigning: total },
    });
    expect(await inUse.as(account.session).get(`/proposals/${proposal.id}`)).toMatchObject({
      status: 'authorised',
      total,
      authorisation: { agreement: { subtotal, discount, tax, total, deposit } },
    });
  });
});

it('numbers what was already shared in order of sending, and tells the phones', async () => {
  const [account] = released.accounts;
  const phone = untouched.as(account.session);
  const shared = proposalsOf(account)
    .filter(({ sentAt }) => sentAt)
    .sort((a, b) => a.sentAt.localeCompare(b.sentAt));
  const feed = await phone.get(`/changes?since=${account.cursor}`);
  expect(shared.map(({ id }) => byId(feed.proposals)[id].number)).toEqual(
    shared.map((_, index) => index + 1),
  );
  expect(feed.provider.nextNumber).toBe(shared.length + 1);
});

it('gives each agreement the fingerprint of what was signed, and of nothing later', async () => {
  const [account] = released.accounts;
  const { id, authorisation } = proposalsOf(account).find(({ status }) => status === 'authorised');
  const today = await untouched.as(account.session).get(`/proposals/${id}`);
  expect(today.authorisation).toEqual({
    ...authorisation,
    fingerprint: hash('sha256', canonicalize(authorisation)),
  });
});

it.each(released.pages)('shows the same amounts at the link of $title', async ({ path, status, amounts }) => {
  const page = await untouched.send('GET', path);
  expect(page.status).toBe(status);
  // A line's price may be written without its zero cents.
  const values = (written) => written.map((amount) => amount.replace(/\.00$/, ''));
  expect(values(amountsOn(page.body))).toEqual(status === 200 ? expect.arrayContaining(values(amounts)) : []);
});

it.each(released.images)('serves the same $type at the same address', async ({ path, type, sha256 }) => {
  const image = await fetch(untouched.url + path);
  expect(image.headers.get('content-type')).toBe(type);
  expect(hash('sha256', await image.bytes())).toBe(sha256);
});

it('makes each logo an image, under the id that a phone works out from its address', async () => {
  const account = released.accounts.find((each) => replyTo(each, '/provider').logoUrl);
  const { logoUrl, logoShape } = replyTo(account, '/provider');
  const id = firstFormatLogoId(logoUrl);
  expect(await untouched.as(account.session).get(`/changes?since=${account.cursor}`)).toMatchObject({
    provider: { logoId: id, logoUrl },
    images: [{ ...logoShape, id, purpose: 'logo', url: logoUrl }],
  });

  await inUse.as(account.session).delete('/provider/logo');
  expect((await inUse.send('GET', new URL(logoUrl).pathname)).status).toBe(404);
});

it.each(released.remembered)('does not repeat $key', async ({ method, path, body, key, status, reply }) => {
  const phone = untouched.as(released.accounts[0].session);
  expect(await phone.send(method, path, body, { 'idempotency-key': key })).toMatchObject({
    status,
    body: reply,
  });
});

it("still knows the provider's own browser", async () => {
  const [account] = released.accounts;
  const sent = proposalsOf(account).find(({ status }) => status === 'sent');
  expect((await untouched.visit(sent).open({ cookie: released.ownerCookie })).status).toBe(204);
  expect(await untouched.as(account.session).get(`/proposals/${sent.id}`)).toMatchObject(sent);
});

it('ends with the schema of a new installation, so no released migration has changed', async () => {
  const schema = onPostgres
    ? sql`select concat_ws(' ', table_name, ordinal_position, column_name, data_type, is_nullable, column_default)
          from information_schema.columns where table_schema = 'public'
          union all select indexdef from pg_indexes where schemaname = 'public'
          union all select concat_ws(' ', conname, pg_get_constraintdef(oid))
          from pg_constraint where connamespace = 'public'::regnamespace order by 1`
    : sql`select sql from sqlite_schema order by name`;
  const [migrated, created] = await Promise.all(
    [untouched, fresh].map(({ context }) => schema.execute(context.db)),
  );
  expect(migrated.rows).toEqual(created.rows);
});

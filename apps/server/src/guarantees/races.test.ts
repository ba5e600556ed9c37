import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { allRecords, feedReader } from '../testing/feed';
import { startProcess } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const here = await serverForFile();
const elsewhere = await startProcess(here.installation);
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** Head starts in milliseconds, so that the two sides meet at every step. */
const HEAD_STARTS = [-12, -6, -3, -2, -1, 0, 0, 1, 2, 3, 6, 12];

/** Ways to run two requests: each wholly before the other, which no busy machine can upset, and then overlapping. */
const RACES = [
  async (first, second) => [await first(), await second()],
  async (first, second) => [await second(), await first()].reverse(),
  ...HEAD_STARTS.map(
    (headStart) => (first, second) =>
      Promise.all([
        headStart < 0 ? pause(-headStart).then(first) : first(),
        headStart > 0 ? pause(headStart).then(second) : second(),
      ]),
  ),
];

/** Plays a round in each of those ways. Both outcomes must occur, and no other. */
async function expectBothOrders(outcomes, round) {
  const seen = [];
  for (const race of RACES) seen.push(await round(race));
  expect(seen.slice(0, 2)).toEqual(outcomes);
  for (const outcome of seen) expect(outcomes).toContainEqual(outcome);
}

describe.each([
  ['one process', here],
  ['two processes', elsewhere],
])('in %s', (_, there) => {
  const either = (index) => (index % 2 ? there : here);

  it('50 signings at once make one authorisation, and all get its receipt', async () => {
    const provider = await here.signUp();
    const sent = await provider.shared();
    const replies = await times(50, (index) =>
      either(index)
        .visit(sent)
        .sign({ signerName: `Signer ${index}` }),
    );

    const { signerName, signedAt } = (await provider.reload(sent)).authorisation;
    expect(replies.map(({ body }) => body)).toEqual(
      Array(50).fill({ signerName, signedAt, totalAtSigning: '1740.00' }),
    );
    expect((await provider.get(`/proposals/${sent.id}/events`)).items).toMatchObject([
      { type: 'authorised' },
    ]);
  });

  it('20 first shares at once get 20 numbers in a row', async () => {
    const provider = await here.signUp();
    const drafts = await times(20, () => provider.draft());
    const shared = await times(20, (index) =>
      either(index).as(provider).post(`/proposals/${drafts[index].id}/share`),
    );
    expect(shared.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
      drafts.map((_, index) => index + 1),
    );
  });

  it('a signing and a revision have one winner, and a replaced price is never signed', async () => {
    const provider = await here.signUp();
    const outcomes = [
      [200, 409, 'authorised', 'draft'],
      [409, 200, 'cancelled', 'sent'],
    ];
    await expectBothOrders(outcomes, async (race) => {
      const sent = await provider.shared();
      const revision = await provider.post('/proposals', { replaces: sent.id, discountRate: '0.1' });
      const [signing, sharing] = await race(
        () => there.visit(sent).sign(),
        () => provider.send('POST', `/proposals/${revision.id}/share`),
      );
      const [old, revised] = await Promise.all([sent, revision].map(provider.reload));
      return [signing.status, sharing.status, old.status, revised.status];
    });
  });

  it.each(['replaces', 'amends'])('of two drafts that each say "%s", one is shared', async (relation) => {
    const provider = await here.signUp();
    const outcomes = [
      [200, 409],
      [409, 200],
    ];
    await expectBothOrders(outcomes, async (race) => {
      const sent = await provider.shared();
      if (relation === 'amends') await here.visit(sent).sign();
      const drafts = await times(2, () => provider.post('/proposals', { [relation]: sent.id }));
      const share = (index) => () =>
        either(index).as(provider).send('POST', `/proposals/${drafts[index].id}/share`);
      return (await race(share(0), share(1))).map(({ status }) => status);
    });
  });

  it('a signing and an edit have one winner, and the signed total is the one that the client saw', async () => {
    const provider = await here.signUp();
    const outcomes = [
      [200, 409, 'authorised', '1740.00', '1740.00'],
      [409, 200, 'sent', '6960.00', undefined],
    ];
    await expectBothOrders(outcomes, async (race) => {
      const sent = await provider.shared();
      const lines = sent.lines.map((line) => ({ ...line, unitPrice: '3000' }));
      const [signing, edit] = await race(
        () => there.visit(sent).sign(),
        () => provider.send('PUT', `/proposals/${sent.id}`, { ...sent, lines }),
      );
      const { status, total, authorisation } = await provider.reload(sent);
      return [signing.status, edit.status, status, total, authorisation?.totalAtSigning];
    });
  });

  it("another visitor's choices never change what is signed", async () => {
    const provider = await here.signUp();
    const outcomes = [['authorised'], ['selection_changed', 'authorised']];
    await expectBothOrders(outcomes, async (race) => {
      const sent = await provider.shared();
      const change = { type: 'selection_changed', lineId: sent.lines[0].id, selected: true, quantity: 9 };
      await race(
        () => there.visit(sent).sign(),
        () => here.visit(sent).report([change]),
      );
      expect(await provider.reload(sent)).toMatchObject({
        total: '1740.00',
        authorisation: { totalAtSigning: '1740.00' },
      });
      return (await provider.get(`/proposals/${sent.id}/events`)).items.map(({ type }) => type);
    });
  });

  it('a signing and a cancellation have one winner', async () => {
    const provider = await here.signUp();
    const outcomes = [
      [200, 409, 'authorised', true, false],
      [410, 200, 'cancelled', false, true],
    ];
    await expectBothOrders(outcomes, async (race) => {
      const sent = await provider.shared();
      const [signing, cancelling] = await race(
        () => there.visit(sent).sign(),
        () => provider.send('POST', `/proposals/${sent.id}/cancel`),
      );
      const { status, authorisation, cancelledAt } = await provider.reload(sent);
      return [signing.status, cancelling.status, status, Boolean(authorisation), Boolean(cancelledAt)];
    });
  });

  it("an account's deletion leaves nothing of a signing or any other write that races it", async () => {
    const outcomes = [200, 410];
    await expectBothOrders(outcomes, async (race) => {
      const provider = await here.signUp();
      const sent = await provider.shared();
      const phone = there.as(provider);
      const [[signing, ...others], deletion] = await race(
        () =>
          Promise.all([
            there.visit(sent).sign(),
            there.send('POST', '/auth/signin', { email: provider.email, password: PASSWORD }),
            phone.send('POST', `/proposals/${sent.id}/owner-link`),
            phone.send('POST', '/proposals'),
          ]),
        () => provider.send('DELETE', '/account'),
      );
      expect(deletion.status).toBe(204);
      for (const { status } of others) expect([200, 401]).toContain(status);
      for (const table of ['authorisations', 'events', 'proposals', 'sessions', 'ownerTickets'])
        expect(
          await here.context.db
            .selectFrom(table)
            .selectAll()
            .where('providerId', '=', provider.providerId)
            .execute(),
        ).toEqual([]);
      return signing.status;
    });
  });

  it('one write sent many times at once lands once', async () => {
    const provider = await here.signUp();
    const replies = await times(12, (index) =>
      either(index).as(provider).post('/proposals', { title: 'Once' }, { 'idempotency-key': 'one write' }),
    );
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await provider.get('/proposals')).items).toHaveLength(1);
  });

  it('of many edits from one revision, and of many sign-ups with one address, one lands', async () => {
    const provider = await here.signUp();
    const draft = await provider.draft();
    const credentials = { email: `new.${provider.email}`, password: PASSWORD };
    for (const replies of [
      await times(6, (index) => either(index).as(provider).send('PUT', `/proposals/${draft.id}`, draft)),
      await times(6, (index) => either(index).send('POST', '/auth/signup', credentials)),
    ])
      expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(5).fill(409)]);
  });

  it('the change feed skips nothing under concurrent writers', async () => {
    const provider = await here.signUp();
    const readers = [feedReader(), feedReader()];
    let writing = true;
    const reading = times(2, async (index) => {
      while (writing) await readers[index].pull(either(index).as(provider));
    });
    // Each record's last change is one that no later write would make up for.
    await times(8, async (writer) => {
      const api = either(writer).as(provider);
      for (let round = 0; round < 5; round++) {
        const services = await times(20, (index) => ({
          name: `${writer} ${round} ${index}`,
          unitPrice: '1',
        }));
        await api.post('/services/import', { services });
        await api.post('/services', { name: 'Menu', unitPrice: '485' });
        await api.delete(`/proposals/${(await api.post('/proposals')).id}`);
        await either(writer)
          .visit(await provider.shared())
          .sign();
      }
    }).finally(() => (writing = false));
    await reading;

    const records = await allRecords(provider);
    expect(records.size).toBe(1 + 8 * 5 * 22);
    for (const reader of readers) expect(await reader.catchUp(provider)).toEqual(records);
  });
});

it('a page that one process has served is never stale after a change in the other', async () => {
  const provider = await here.signUp();
  const sent = await provider.shared();
  const visitor = elsewhere.visit(sent);
  await visitor.page();
  await provider.put(`/proposals/${sent.id}`, { ...sent, title: 'Spring wedding' });
  expect((await visitor.page()).body).toContain('Spring wedding');
  await provider.post(`/proposals/${sent.id}/cancel`);
  expect((await visitor.page()).status).toBe(410);
});

it('a signing that meets the expiry is either dated in time or refused', async () => {
  const provider = await here.signUp();
  const outcomes = new Set();
  // The clock gains a millisecond at each reading, so the expiry falls between each two steps of a signing in turn.
  for (let left = 0; left < 6; left++) {
    const sent = await provider.shared();
    here.clock.tickFrom(Date.parse(sent.expiresAt) - left);
    const signing = await here.visit(sent).sign();
    here.clock.stopAt(sent.expiresAt);
    const { status, authorisation } = await provider.reload(sent);
    outcomes.add(`${signing.status} ${status} ${authorisation && authorisation.signedAt < sent.expiresAt}`);
    here.clock.reset();
  }
  expect([...outcomes]).toEqual(['410 expired null', '200 authorised true']);
});

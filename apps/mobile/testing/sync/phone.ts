import { randomUUID } from 'node:crypto';
import { blankOffer, toFlat } from '@sales-proposal/core';
import { raw } from 'sql-template-tag';
import { createApi } from '@/lib/api/api';
import { listLost } from '@/lib/database/held';
import { readQueue } from '@/lib/database/queue';
import { readProposals, readProvider, readRecords } from '@/lib/database/records';
import { uploadWaiting } from '@/lib/images/uploads';
import { beginEditing } from '@/lib/proposals/editing';
import { findProposals } from '@/lib/proposals/moves';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { openWorkspace } from '@/lib/workspace';
import { startNetwork, WAYS } from './network';

/** A proposal that equals the server's reply, and still has its offer for the app's own functions. */
const asReplied = (proposal) => Object.defineProperty(toFlat(proposal), 'offer', { value: proposal.offer });

/** The app without its screens. A phone is also its current workspace, so it can be passed wherever one is taken. */
export async function startPhone(serverUrl, { providerId, token }, options = {}) {
  const { databaseName = `${randomUUID()}.db`, onDelivery } = options;
  const network = await startNetwork(serverUrl, onDelivery);

  async function open() {
    const onUnauthorised = () => void (phone.signedOut = true);
    const api = createApi({
      baseUrl: network.url,
      token: phone.token,
      locale: () => 'en-US',
      onUnauthorised,
    });
    const onCommit = async ({ copied }) => void phone.copies.push(...copied);
    return Object.assign(phone, await openWorkspace({ providerId, api, databaseName, onCommit }), {
      signedOut: false,
    });
  }

  const phone = {
    token,
    network,
    databaseName,
    /** The drafts that the provider was told had been made from conflicting edits. */
    copies: [],

    provider: () => phone.read(readProvider),
    services: () => phone.read((sql) => readRecords(sql, 'service', providerId)),
    proposals: () => phone.read(async (sql) => (await readProposals(sql, providerId)).map(asReplied)),
    proposal: async (id) => (await findProposals(phone, [id])).map(asReplied)[0],
    entries: () => phone.read((sql) => readQueue(sql, -1)),
    rows: (table) => phone.read((sql) => sql.all`SELECT * FROM ${raw(table)}`),

    change: (kind, action, id, body?) =>
      phone.queue([{ kind, action, id, label: '', ...(body !== undefined && { body }) }]),

    async openWizard(id = randomUUID()) {
      const editing = await beginEditing(phone, id, blankOffer(await phone.provider(), phone.now()));
      const wizard = {
        ...editing,
        id,
        async type(fields, { step = wizard.step, finish = false } = {}) {
          Object.assign(wizard, { step }, fields && { offer: { ...wizard.offer, ...fields } });
          return (wizard.id = await editing.save(wizard, { finish }));
        },
        finish: (fields?) => wizard.type(fields, { finish: true }),
      };
      return wizard;
    },
    edit: async (id, fields) => (await phone.openWizard(id)).finish(fields),
    draft: (fields) => phone.edit(randomUUID(), fields),

    async sync() {
      await push(phone);
      await pull(phone);
      // The app's next round, for what that reading found to be lost.
      if ((await phone.read(listLost)).length > 0) await push(phone).then(() => pull(phone));
      await uploadWaiting(phone);
    },

    /** Does some work while the network behaves in one way, and gives its result or its error. */
    async over(way, work = push) {
      network.way = way;
      const outcome = await work(phone).catch((error) => error);
      network.way = WAYS.online;
      return outcome;
    },

    async restart({ erase = false } = {}) {
      await phone.close({ erase });
      await open();
    },
    async stop() {
      await phone.close({ erase: true });
      network.stop();
    },
  };
  return open();
}

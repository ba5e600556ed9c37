// What must be true, worked out from what people did and what crossed the wire. It uses none of the app's code.
//
// Each save of a proposal adds a new mark to its notes, so the notes list the saves that the content descends from.
// Each save of a brand's or service's field gives it a value that was never used before.
import { expect } from 'vitest';

export const marksOf = (content) => content?.notes?.split(' ') ?? [];

export const MARKED_FIELDS = {
  provider: ['businessName', 'defaultTerms', 'taxLabel'],
  service: ['name', 'description', 'unitLabel'],
};

export function createModel(providerId) {
  let marks = 0;
  /** For each save that the server applied, the proposal and revision that it became. */
  const landings = new Map();

  const model = {
    /** Marks whose save returned, less those that a provider then threw away. */
    owedMarks: new Set(),
    /** Marks that finished an edit to a sent proposal. No other save may reach a client's page. */
    finishedMarks: new Set(),
    /** The last value that each phone saved in each field. */
    owedFields: new Map(),
    arrivedValues: new Set(),
    /** What the server must hold, by id. */
    records: new Map([[providerId, {}]]),
    askedToDelete: new Set(),
    deleted: new Set(),
    /** Each signed proposal, as its client saw it. */
    signed: new Map(),

    newMark: () => `m${++marks}`,
    savedFields(owner, id, fields) {
      for (const [field, value] of Object.entries(fields))
        model.owedFields.set(`${owner} ${id} ${field}`, { owner, id, field, value });
    },
    gaveUpContent: (content) => marksOf(content).forEach((mark) => model.owedMarks.delete(mark)),
    gaveUpFields(owner, id, fields) {
      fields.forEach((field) => model.owedFields.delete(`${owner} ${id} ${field}`));
    },

    /** Follows each request that reached the server, whether or not the phone heard the answer. */
    observe({ method, path, status, sent, reply }) {
      expect(status, `${method} ${path}`).toBeLessThan(500);
      const [, collection, id = sent?.id ?? providerId, move] = path.split('/');
      if (method === 'GET' || status >= 300 || move) return;
      if (method === 'DELETE') deletionArrived(id);
      else if (collection === 'proposals') contentArrived(id, sent, reply);
      else fieldsArrived(id, sent);
    },
  };

  function contentArrived(id, sent, { revision, sentAt }) {
    const mark = marksOf(sent).at(-1);
    if (landings.has(mark))
      return expect({ id, revision }, `${mark} was applied twice`).toEqual(landings.get(mark));
    landings.set(mark, { id, revision });
    expect(marksOf(sent), 'a save overwrote one that it had not seen').toEqual(
      expect.arrayContaining(marksOf(model.records.get(id))),
    );
    if (sentAt) expect(model.finishedMarks, "an unfinished edit reached the client's page").toContain(mark);
    model.records.set(id, { notes: sent.notes, title: sent.title, lines: sent.lines });
  }

  /** The later arrival wins. A value that arrives again must change nothing. */
  function fieldsArrived(id, sent) {
    const fresh = MARKED_FIELDS[id === providerId ? 'provider' : 'service']
      .filter((field) => sent[field] && !model.arrivedValues.has(sent[field]))
      .map((field) => [field, sent[field]]);
    fresh.forEach(([, value]) => model.arrivedValues.add(value));
    if (fresh.length > 0) model.records.set(id, { ...model.records.get(id), ...Object.fromEntries(fresh) });
  }

  function deletionArrived(id) {
    expect(model.askedToDelete, 'nobody asked for this deletion').toContain(id);
    // A deletion wins, also over saves that the deleting phone had not seen.
    model.gaveUpContent(model.records.get(id));
    model.records.delete(id);
    model.deleted.add(id);
  }

  return model;
}

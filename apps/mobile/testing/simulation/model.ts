// What must be true, worked out from what people did and what crossed the wire. It uses none of the app's code.
//
// Each save of a proposal adds a new mark to its notes, so the notes list the saves that the content descends from.
// Each save of a brand's or service's field gives it a value that was never used before. A mark or a value is owed
// until a provider who has it on screen replaces, deletes or discards it. Anything else that ends it is a loss.
import { expect } from 'vitest';

export const marksOf = (content) => content?.notes?.split(' ') ?? [];

export const MARKED_FIELDS = {
  provider: ['businessName', 'defaultTerms', 'taxLabel'],
  service: ['name', 'description', 'unitLabel'],
};

export const valuesOf = (record) =>
  Object.values(MARKED_FIELDS).flatMap((names) => names.flatMap((name) => record?.[name] ?? []));

/** All that was typed into a record. */
export const gistOf = (record) => [...marksOf(record), ...valuesOf(record)].join();

export function createModel() {
  let marks = 0;
  /** They hold nothing typed, so the app deletes one that cannot be shared. */
  const extensions = new Set();
  /** By idempotency key, the write that an edit first became. */
  const firstWrites = new Map();

  const model = {
    owedMarks: new Set(),
    owedValues: new Set(),
    /** Marks that finished an edit to a sent proposal. No other save may reach a client's page. */
    finishedMarks: new Set(),
    /** By id, what the deleting phone showed. */
    askedToDelete: new Map(),
    /** Records whose deletion was refused or discarded, in the provider's sight. */
    spared: new Set(),
    deleted: new Set(),
    /** By fingerprint, each agreement with the proposal as its client saw it. */
    signed: new Map(),
    signedTwice: new Set(),
    /** What any phone has shown. The server must end with it, whatever it forgot meanwhile. */
    shown: { agreements: new Set(), links: new Map(), cancellations: new Set() },
    /** The writes of an edit that arrived on both sides of a restore. Nothing tells a deletion that they hold the same text. */
    twinWrites: new Set(),
    timesGoneBack: 0,
    /** What the server holds now. It goes into a backup, and comes back with it. */
    onServer: {
      /** For each save that was applied, the proposal and revision that it became. */
      landings: new Map(),
      marks: new Map(),
      agreements: new Set(),
    },

    newMark: () => `m${++marks}`,
    savedFields: (fields) => Object.values(fields).forEach((value) => model.owedValues.add(value)),
    gaveUpContent: (content) => marksOf(content).forEach((mark) => model.owedMarks.delete(mark)),
    gaveUpFields: (fields) => valuesOf(fields).forEach((value) => model.owedValues.delete(value)),

    /** Follows each request that reached the server, whether or not the phone heard the answer. */
    observe({ method, path, key, status, sent, reply }) {
      expect(status, `${method} ${path}`).toBeLessThan(500);
      const [, collection, id = sent?.id, move] = path.split('/');
      if (method === 'DELETE' && status === 409 && reply.code !== 'went_back') model.spared.add(id);
      if (method === 'GET' || status >= 300 || move) return;
      if (key) editArrived(key, reply);
      for (const edit of sent?.edits ?? [])
        editArrived(
          edit.key,
          reply.items.find((item) => item.id === edit.id),
        );
      if (method === 'DELETE') deletionArrived(id);
      else if (collection === 'proposals') contentArrived(id, sent, reply);
      else if (collection === 'recovery') reply.items.forEach(recoveryArrived);
    },
  };

  function editArrived(key, record) {
    const write = record?.lineage?.edit;
    if (!write) return;
    const first = firstWrites.get(key) ?? write;
    firstWrites.set(key, first);
    if (first !== write) model.twinWrites.add(first).add(write);
  }

  function contentArrived(id, sent, { revision, sentAt, notes }) {
    if (sent.replaces && !sent.holdsClientChoices) extensions.add(id);
    // A creation finds its proposal there already if another phone has sent it back.
    if (notes !== sent.notes) return;
    const { landings, marks } = model.onServer;
    const mark = marksOf(sent).at(-1);
    // A revision or an amendment starts with the marks of the version that it follows, and may arrive before them.
    const save = (sent.replaces ?? sent.amends) ? `${mark} in ${id}` : mark;
    const earlier = landings.get(save) ?? {};
    if (id in earlier) return expect(revision, `${mark} was applied twice`).toBe(earlier[id]);
    // A save whose reply was lost can land in one history, and become a second version in another.
    if (model.timesGoneBack === 0) expect(earlier, `${mark} was applied twice`).toEqual({});
    landings.set(save, { ...earlier, [id]: revision });
    expect(marksOf(sent), 'a save overwrote one that it had not seen').toEqual(
      expect.arrayContaining(marks.get(id)?.filter((each) => model.owedMarks.has(each)) ?? []),
    );
    if (sentAt && sent.revision)
      expect(model.finishedMarks, "an unfinished edit reached the client's page").toContain(mark);
    marks.set(id, marksOf(sent));
  }

  function deletionArrived(id) {
    expect(model.askedToDelete.has(id) || extensions.has(id), 'nobody asked for this deletion').toBe(true);
    model.onServer.marks.delete(id);
    model.deleted.add(id);
  }

  function recoveryArrived({ id, outcome, record }) {
    expect(outcome, "a phone's true copy was not taken back").not.toBe('refused');
    expect(model.timesGoneBack, 'a phone sent back what was never lost').toBeGreaterThan(0);
    if (outcome === 'signed_twice') model.signedTwice.add(id);
    model.onServer.marks.set(id, marksOf(record));
  }

  return model;
}

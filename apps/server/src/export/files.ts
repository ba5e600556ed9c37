// Each file is read a page at a time as the zip is sent, so an account of any size takes the same memory.
import { setTimeout as pause } from 'node:timers/promises';
import {
  catalogueCsv,
  type FlatEvent,
  type FlatProposal,
  pdfName,
  PLAIN_KIND_NAMES,
  PLAIN_KINDS,
  type Proposal,
  type Provider,
  toCsv,
  toFlat,
  toFlatEvent,
} from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { fileOf, loadImages, readImageFile } from '../images/store';
import { proposalPdf } from '../pdf/proposal-pdf';
import { loadProposals } from '../proposals/store';
import { loadEvents } from '../public/event-log';
import { loadRecords } from '../records/store';

export interface ExportedFile {
  name: string;
  content: string | Buffer | AsyncIterable<string>;
}

const PAGE = 50;
const BUSY_PAUSE_MS = 1000;

async function* byId<Item extends { id: string }>(pageAfter: (id: string) => Promise<Item[]>) {
  for (let page = await pageAfter(''); page.length > 0; page = await pageAfter(page.at(-1)?.id ?? ''))
    yield* page;
}

const proposalsOf = (context: ProviderContext, { onlySigned } = { onlySigned: false }) =>
  byId((after) =>
    loadProposals(context, (query) =>
      (onlySigned ? query.where('stage', '=', 'authorised') : query)
        .where('id', '>', after)
        .orderBy('id')
        .limit(PAGE),
    ),
  );

const eventsOf = async (context: ProviderContext, { id, eventCount }: Proposal) =>
  eventCount === 0 ? [] : (await loadEvents(context, id, (query) => query)).map(toFlatEvent);

async function* proposalsJson(context: ProviderContext) {
  let separator = '';
  yield '[';
  for await (const proposal of proposalsOf(context)) {
    yield `${separator}\n${JSON.stringify({ ...toFlat(proposal), events: await eventsOf(context, proposal) })}`;
    separator = ',';
  }
  yield '\n]\n';
}

type Cell = string | number | boolean | null | undefined;

/** A table whose columns have the API's names. Each proposal gives it any number of rows. */
async function* csvOf(
  proposals: AsyncIterable<Proposal>,
  columns: string[],
  rowsOf: (proposal: Proposal) => object[] | Promise<object[]>,
) {
  yield toCsv([columns]);
  for await (const proposal of proposals) {
    const rows = ((await rowsOf(proposal)) as Record<string, Cell>[]).map((row) =>
      columns.map((column) => String(row[column] ?? '')),
    );
    // Only the file's start has a byte-order mark.
    if (rows.length > 0) yield toCsv(rows).slice(1);
  }
}

// prettier-ignore
const PROPOSAL_COLUMNS = [
  'id', 'number', 'version', 'status', 'title', 'clientName', 'clientCompany', 'clientEmail', 'clientPhone',
  'eventDate', 'location', 'currency', 'subtotal', 'discount', 'service', 'net', 'tax', 'withheld', 'total',
  'validUntil', 'createdAt', 'sentAt', 'firstViewedAt', 'authorisedAt', 'cancelledAt', 'replacedBy', 'amendedBy',
  'lostReason',
] satisfies (keyof FlatProposal)[];

// prettier-ignore
const EVENT_COLUMNS: Extract<keyof FlatEvent, string>[] = [
  'proposalId', 'occurredAt', 'type', 'lineName', 'change', 'quantity', 'headcount', 'kind', 'message',
];

// prettier-ignore
const AGREEMENT_COLUMNS = [
  'proposalId', 'signerName', 'signerEmail', 'signedAt', 'totalAtSigning', 'fingerprint',
  'section', 'nameSnapshot', 'quantity', 'unitPrice', 'lineTotal',
];

const signedLines = ({ agreement }: Proposal) =>
  agreement?.frozen.selectedLinesJson.map((line) => ({ ...agreement.frozen, ...line })) ?? [];

/** An export has begun to arrive, so it waits out a full queue instead of failing. */
async function signedPdf(context: ProviderContext, proposal: Proposal): Promise<Buffer> {
  try {
    return await proposalPdf(context, { proposal, withSignature: true });
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'busy')) throw error;
    await pause(BUSY_PAUSE_MS);
    return signedPdf(context, proposal);
  }
}

async function* photos(context: ProviderContext): AsyncGenerator<ExportedFile> {
  const images = byId((after) =>
    loadImages(context, (query) => query.where('id', '>', after).orderBy('id').limit(PAGE)),
  );
  for await (const { id, url } of images) {
    const largest = await readImageFile(context.db, fileOf(url));
    if (largest) yield { name: `photos/${id}${url.slice(url.lastIndexOf('.'))}`, content: largest };
  }
}

export async function* exportedFiles(
  context: ProviderContext,
  provider: Provider,
): AsyncGenerator<ExportedFile> {
  const json = (value: object) => `${JSON.stringify(value, null, 2)}\n`;
  yield { name: 'brand.json', content: json(provider) };
  for (const kind of PLAIN_KIND_NAMES)
    yield { name: `${PLAIN_KINDS[kind].plural}.json`, content: json(await loadRecords(context, kind)) };
  const services = await loadRecords(context, 'service', (query) => query.orderBy('sortOrder'));
  yield { name: 'services.csv', content: catalogueCsv(services, provider.locale, provider.currency) };

  const signed = () => proposalsOf(context, { onlySigned: true });
  yield { name: 'proposals.json', content: proposalsJson(context) };
  yield {
    name: 'proposals.csv',
    content: csvOf(proposalsOf(context), PROPOSAL_COLUMNS, (each) => [toFlat(each)]),
  };
  yield {
    name: 'events.csv',
    content: csvOf(proposalsOf(context), EVENT_COLUMNS, (each) => eventsOf(context, each)),
  };
  yield { name: 'agreements.csv', content: csvOf(signed(), AGREEMENT_COLUMNS, signedLines) };
  for await (const proposal of signed())
    yield { name: `signed/${pdfName(proposal)}`, content: await signedPdf(context, proposal) };
  yield* photos(context);
}

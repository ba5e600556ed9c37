import {
  type Amount,
  type BrandTax,
  exceedsPriceLimit,
  type ImportChange,
  type ImportedService,
  matchServices,
  type PriceList,
  type PriceListRow,
  type Service,
  serviceIdentity,
  toBrandTax,
} from '@sales-proposal/core';
import { omitBy, pick } from 'es-toolkit';

/** Only the fields that the provider changed, so that the others follow a remapping. */
export type Correction = Partial<
  Pick<Service, 'name' | 'unitPrice' | 'unitLabel' | 'description' | 'category'>
>;

/** What the provider has decided about a list, by row key. */
export interface Review {
  ticks: ReadonlyMap<string, boolean>;
  corrections: ReadonlyMap<string, Correction>;
  /** The list does not say so, but its tax differs from the brand's setting. */
  convertsTax: boolean;
}

export const NEW_REVIEW: Review = { ticks: new Map(), corrections: new Map(), convertsTax: false };

export interface PlannedRow {
  key: string;
  line: number;
  /** The row with its corrections. What it leaves undefined stays as it is on an existing service. */
  fields: Omit<ImportedService, 'id' | 'unitPrice'> & { unitPrice?: Amount };
  /** The price in the file, when its tax was converted. */
  listedPrice?: Amount;
  problem?: string;
  note?: string;
  /** The service that the row would update. */
  existing?: Service;
  isTicked: boolean;
}

/** A row's place in its file, which no choice of columns moves. Packages in columns share a line. */
function rowKeys({ rows, sheet }: PriceList): string[] {
  const counts = new Map<string, number>();
  return rows.map(({ table = 0, line }) => {
    const place = `${sheet}/${table}/${line}`;
    const earlier = counts.get(place) ?? 0;
    counts.set(place, earlier + 1);
    return `${place}/${earlier}`;
  });
}

/** Keeps the decisions about rows that an edited list still has, wherever they now stand. */
export function carryOver(review: Review, from: PriceList, to: PriceList): Review {
  const content = (row: PriceListRow) => `${serviceIdentity(row)}\n${row.unitPrice}`;
  const keysByContent = (list: PriceList) => {
    const keys = rowKeys(list);
    return new Map(list.rows.map((row, at) => [content(row), keys[at] ?? '']));
  };
  const now = keysByContent(to);
  const moves = [...keysByContent(from)].flatMap(([row, key]) => {
    const next = now.get(row);
    return next ? [[key, next] as const] : [];
  });
  const moved = <Value>(decisions: ReadonlyMap<string, Value>) =>
    new Map(
      moves.flatMap(([key, next]) =>
        decisions.has(key) ? [[next, decisions.get(key) as Value] as const] : [],
      ),
    );
  const isSameList = moves.length * 2 > to.rows.length;
  return {
    ticks: moved(review.ticks),
    corrections: moved(review.corrections),
    convertsTax: review.convertsTax && isSameList,
  };
}

function fieldsOf(row: PriceListRow, { mapping }: PriceList): PlannedRow['fields'] {
  const { name, settings } = row;
  const unitPrice = row.unitPrice ?? undefined;
  if (!settings) {
    // A plain price list says nothing by leaving a cell empty.
    const { category, unitCost, minQuantity } = row;
    return {
      name,
      unitPrice,
      unitLabel: row.unitLabel ?? undefined,
      description: row.description ?? undefined,
      category,
      unitCost,
      minQuantity,
    };
  }
  // Our own export means "none" by it.
  const given = (field: 'category' | 'unitCost') =>
    mapping[field] === null ? undefined : (row[field] ?? null);
  const { unitLabel, description } = row;
  return {
    name,
    unitPrice,
    unitLabel,
    description,
    category: given('category'),
    unitCost: given('unitCost'),
    ...settings,
  };
}

interface Brand {
  currency: string;
  tax?: BrandTax;
  /** The texts of the two problems that only the review can cause. */
  problems: Record<'name_repeated' | 'price_too_large', string>;
}

/** Works out what importing each row would do to the catalogue. */
export function planImport(
  list: PriceList,
  review: Review,
  catalogue: Service[],
  { currency, tax, problems }: Brand,
): PlannedRow[] {
  const keys = rowKeys(list);
  const taxToConvert =
    review.convertsTax && !list.questions?.some(({ kind }) => kind === 'tax') ? tax : undefined;
  const ticked = new Set<string>();

  const rows = list.rows.map((row, at): PlannedRow => {
    const key = keys[at] ?? '';
    const correction = review.corrections.get(key);
    const listed = fieldsOf(row, list);
    let { listedPrice } = row;
    if (taxToConvert && listed.unitPrice) {
      listedPrice = listed.unitPrice;
      listed.unitPrice = toBrandTax(listedPrice, taxToConvert, currency);
    }
    const fields = { ...listed, ...correction };
    // Whoever corrects a row has seen what was wrong with it.
    const isMended = correction && fields.name && fields.unitPrice;
    let problem = isMended ? undefined : row.problem;
    if (taxToConvert && fields.unitPrice && exceedsPriceLimit(fields.unitPrice))
      problem = problems.price_too_large;
    const note = isMended ? undefined : row.note;
    let isTicked = !problem && (review.ticks.get(key) ?? !note);
    if (isTicked && review.corrections.size > 0) {
      const identity = serviceIdentity(fields);
      if (ticked.has(identity)) [isTicked, problem] = [false, problems.name_repeated];
      ticked.add(identity);
    }
    return {
      key,
      line: row.line,
      fields,
      listedPrice: correction?.unitPrice ? undefined : listedPrice,
      problem,
      note,
      isTicked,
    };
  });

  // A row that is left out must not claim the service that a ticked row of its name would update.
  const claimants = [
    ...rows.filter(({ isTicked }) => isTicked),
    ...rows.filter(({ isTicked, problem }) => !isTicked && !problem),
  ];
  const matches = matchServices(
    claimants.map(({ fields }) => fields),
    catalogue,
  );
  claimants.forEach((row, at) => (row.existing = matches[at]));
  return rows;
}

/** What saving a ticked row sends, and what it takes to undo that. */
export function changeOf({ fields, existing }: PlannedRow, newId: () => string): ImportChange {
  const stated = omitBy(fields, (value) => value === undefined);
  if (!existing) return { id: newId(), before: null, after: { defaultSelected: true, ...stated } };
  const after = { archived: false, ...stated };
  return { id: existing.id, before: pick(existing, Object.keys(after) as (keyof typeof after)[]), after };
}

import fc from 'fast-check';

/** Values on which a database, a date or a decimal library is known to choke. */
const AWKWARD = [
  ...['', ' ', '\0', 'a\0b', '\ud83c', '%', '%00', '%zz', '../..', "'; --", '__proto__', 'constructor'],
  ...[
    '-1',
    '0',
    '1e3',
    '1e999',
    '.5',
    'NaN',
    '٣',
    '999999999.99',
    '9'.repeat(20),
    'x'.repeat(300),
    '🎉'.repeat(80),
  ],
  ...[
    '0000-00-00',
    '1900-01-01',
    '2027-02-30',
    '2999-12-31',
    '+275760-09-13',
    'Etc/GMT+12',
    'utc',
    '+14:00',
    'jpy',
  ],
  ...[
    0,
    -1,
    0.5,
    9999,
    2 ** 31,
    1e15,
    2 ** 53,
    1e308,
    true,
    null,
    undefined,
    [],
    [[]],
    [null],
    {},
    { length: 1e9 },
  ],
];

const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const placesIn = (value) => [
  [],
  ...(value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.entries(value).flatMap(([key, inner]) => placesIn(inner).map((place) => [key, ...place]))
    : []),
];

const withValue = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(structuredClone(whole), { [key]: withValue(whole[key], rest, value) });

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

const HEADERS = [
  'accept',
  'accept-encoding',
  'accept-language',
  'authorization',
  'content-encoding',
  'content-type',
  'cookie',
  'idempotency-key',
  'if-none-match',
  'range',
  'user-agent',
  'x-forwarded-for',
];

/** Arbitrary functions that each spoil one part of a request like `example`: its body, query, path or a header. */
export function spoilers(route, example) {
  const part = (keys, weight, spoil) =>
    keys.length === 0
      ? []
      : [
          {
            weight,
            arbitrary: fc
              .record({ key: fc.constantFrom(...keys), value: anyValue })
              .map(({ key, value }) => ({
                key,
                value,
                apply: (request) => ({ ...request, ...spoil(request, key, value) }),
              })),
          },
        ];
  const parameters = route.url.split('/').flatMap((segment, index) => (/^[:*]/.test(segment) ? [index] : []));
  const bytes = Buffer.isBuffer(example.body) ? [...example.body.keys()] : [];

  return fc.oneof(
    ...part(example.method === 'GET' ? [] : placesIn(example.body), 8, ({ body }, place, value) => ({
      body: withValue(body, place, value),
    })),
    ...part(bytes, 16, ({ body }, offset, value) => ({
      body: Buffer.concat([body.subarray(0, offset), Buffer.from(asText(value)), body.subarray(offset + 1)]),
    })),
    ...part(Object.keys(example.query), 4, ({ query }, name, value) => ({
      // Half of a cursor is kept, so that some spoilt ones still reach the database.
      query: { ...query, [name]: query[name].replace(/^[^_]*/, () => asText(value)) },
    })),
    ...part(parameters, 2, ({ path }, index, value) => ({
      path: path
        .split('/')
        .with(index, encodeURIComponent(asText(value)).replaceAll('%25', '%'))
        .join('/'),
    })),
    ...part(HEADERS, 2, (_, name, value) => ({ headers: { [name]: asText(value).replace(/[^ -~]/g, 'é') } })),
  );
}

import { formatAmount, roundAmount } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pricesIn, read, tickedIn } from '../testing/read';

it.each([
  ['DJ 5 horas - $4,500', 'DJ 5 horas', '4500.00', null, null],
  ['• Mesero: 900 c/u', 'Mesero', '900.00', 'c/u', null],
  ['*Barra libre* $260 por persona', 'Barra libre', '260.00', 'por persona', null],
  ['3.- Carpa 10x20 ........ 6,800', 'Carpa 10x20', '6800.00', null, null],
  ['2️⃣ Paquete 2 - 3,200 pesos', 'Paquete 2', '3200.00', null, null],
  ['📸 Sesión de 2 horas 👉 $1,800.50 MXN', 'Sesión de 2 horas', '1800.50', null, null],
  ['Mesa, mantel y 10 sillas, $1,250', 'Mesa, mantel y 10 sillas', '1250.00', null, null],
  ['Pintura a $85/m2 + IVA (dos manos)', 'Pintura', '85.00', 'm2', 'dos manos'],
  ['Taquiza: 95 por persona, con aguas', 'Taquiza', '95.00', 'por persona', 'con aguas'],
  ['Silla $35 pza', 'Silla', '35.00', 'pza', null],
  ['\uf0b7\tMesero – $800', 'Mesero', '800.00', null, null],
  ['Second shooter $75 an hour', 'Second shooter', '75.00', 'an hour', null],
  ['DJ - $4,500 - 5 horas', 'DJ', '4500.00', null, '5 horas'],
  ['DJ | Precio: 4500 pesos 5 horas', 'DJ', '4500.00', null, '5 horas'],
  ['$900 Hora extra', 'Hora extra', '900.00', null, null],
  ['Pista iluminada 7,500', 'Pista iluminada', '7500.00', null, null],
  ['Mariachi ~$5,000~ $4,200.', 'Mariachi', '4200.00', null, null],
  ['[7/1/27, 10:32 a.m.] Ventas: Pastel 3 leches=650', 'Pastel 3 leches', '650.00', null, null],
  ['1.\tVideo 4K - $9,000', 'Video 4K', '9000.00', null, null],
])('reads %s', async (text, name, unitPrice, unitLabel, description) => {
  const { rows, columns } = await read(text);
  expect(rows).toEqual([{ line: 1, name, unitPrice, unitLabel, description }]);
  expect(columns).toEqual([]);
});

it.each([
  ['Flores $300 - $500', 'is a range'],
  ['Flores: 300-500', 'is a range'],
  ['Flores de 300 a 500 pesos', 'is a range'],
  ['Pastel chico $300, grande $500', 'more than one price'],
  ['Banda $15 mil', '“$15 mil”'],
  ['Banda: 4.5k', '“4.5k”'],
])('takes no price from %s', async (text, reason) => {
  expect((await read(text)).rows).toMatchObject([
    { unitPrice: null, problem: expect.stringContaining(reason) },
  ]);
});

it.each([
  ['Mesa para 10', 'Check that this is the price'],
  ['Pastel 2 mil 800', 'Check that this is the price'],
  ['DJ 3 mil 500 pesos', 'Check that this is the price'],
  ['Tacos 3 x $50', 'Check that this is the price'],
  ['Paquete 2 500', 'Check that this is the price'],
  ['Cortesía -$500', 'Check that this is the price'],
  ['Reserva tu fecha con $500', 'Check that this is the price'],
  ['Envío gratis en compras mayores a $900', 'Check that this is the price'],
  ['Fotografía desde $8,000', 'starting price'],
  ['Pastel $500/600', 'Check that this is the price'],
  ['Pastel $4, 500', 'Check that this is the price'],
  ['DJ $45OO', 'Check that this is the price'],
  ['DJ - 4500 con luces', 'Check that this is the price'],
  ['Drone 200 USD', 'another currency'],
  ['Drone $200 (USD)', 'another currency'],
  ['Precios en dólares\nDrone $200', 'another currency'],
])('asks for a look at %s', async (text, reason) => {
  expect((await read(text)).rows).toMatchObject([{ note: expect.stringContaining(reason) }]);
});

it.each(['Banquetes del Sol | Precios', 'Servicios | Precios', 'Hola, te paso mis precios:'])(
  'does not take the title %s for a header',
  async (title) => {
    expect(await pricesIn(`${title}\nDJ - $4,500`)).toEqual([['DJ', '4500.00']]);
  },
);

it('reads a whole message', async () => {
  const message = [
    'Servicios, precios y paquetes 2027',
    '',
    '*Paquete Oro*',
    '- 5 horas',
    '- Luces',
    'Precio: $12,000',
    '',
    'Extras:',
    '1) Cabina - $3,500',
    '2) Pirotecnia - a consultar',
    'Tel: 55 5555 0100',
  ].join('\n');
  expect(await read(message)).toMatchObject({
    rows: [
      { line: 3, name: 'Paquete Oro', unitPrice: '12000.00', description: '5 horas\nLuces' },
      { line: 9, name: 'Cabina', unitPrice: '3500.00' },
      { line: 10, unitPrice: null, problem: '“Pirotecnia - a consultar” has no price' },
      { line: 11, unitPrice: null, problem: '“Tel: 55 5555 0100” has no price' },
    ],
    skipped: [{ line: 1 }, { line: 8 }],
  });
});

it.each([
  ['*Paquete 1*\n4 horas\n$5,000\n*Paquete 2*\n6 horas\n$8,000'],
  ['Paquete 1\n4 horas\n$5,000\n\nPaquete 2\n6 horas\n$8,000'],
  ['📸 *Paquete 1*\n\n4 horas\n\n$5,000\n\n📸 *Paquete 2*\n\n6 horas\n\n$8,000'],
  ['Hola, buen día\n\nPaquete 1\n$5,000\n- 4 horas\nPaquete 2\n$8,000\n- 6 horas'],
])('joins a name, its details and its price in %j', async (text) => {
  expect((await read(text)).rows).toMatchObject([
    { name: 'Paquete 1', unitPrice: '5000.00', description: '4 horas', note: undefined },
    { name: 'Paquete 2', unitPrice: '8000.00', description: '6 horas', note: undefined },
  ]);
});

it('gives no name the next price when prices come first', async () => {
  expect(await tickedIn('$5,000\nPaquete Plata\n$8,000\nPaquete Oro')).toEqual([]);
});

it('takes headings for categories, or for the name of what is sold by size', async () => {
  const { rows } = await read(
    '*Bodas*\nDJ $9,000\nXV AÑOS\nDJ $7,000\nCabina:\n2 horas $3,000\n3 horas $4,000',
  );
  expect(rows.map(({ category, name, problem, note }) => [category, name, problem ?? note])).toEqual([
    ['Bodas', 'DJ', undefined],
    ['XV AÑOS', 'DJ', undefined],
    [undefined, 'Cabina (2 horas)', undefined],
    [undefined, 'Cabina (3 horas)', undefined],
  ]);
});

it.each([
  'Apartas con $2,000 de anticipo',
  'Solo das $2,000 de anticipo',
  'Anticipo: $1,000',
  'Depósito en garantía $500',
  'A $300 deposit holds your date',
  'Descuento -$500',
  'Consumo mínimo $3,000',
  'Capacidad: 200',
  'Para reservar se requiere $1,000',
  '3 pagos de $1,500',
  'Precio normal: $6,000',
])('takes no service from %s', async (line) => {
  expect(await tickedIn(`DJ - $4,500\n${line}\nDepósito de agua $700`)).toEqual([
    ['DJ', '4500.00'],
    ['Depósito de agua', '700.00'],
  ]);
});

it('never takes the commas of chat lines for a separator', async () => {
  const style = fc.record({
    names: fc.shuffledSubarray(['DJ 5 horas', 'Mesa, redonda', 'Paquete 2', 'Sopa, pan, café'], {
      minLength: 1,
    }),
    cents: fc.array(fc.bigInt(0n, 999_999_999n), { minLength: 4, maxLength: 4 }),
    bullet: fc.constantFrom('', '• ', '- ', '1. ', '✅ '),
    joiner: fc.constantFrom(' - $', ': $', ' $', ': ', ' – ', ' = ', '... '),
  });
  await fc.assert(
    fc.asyncProperty(style, async ({ names, cents, bullet, joiner }) => {
      const expected = names.map((name, index) => [name, roundAmount(`${cents[index]}e-2`, 'MXN')]);
      const lines = expected.map(([name, price]) => bullet + name + joiner + formatAmount(price, 'MXN'));
      expect(await pricesIn(lines.join('\n'))).toEqual(expected);
    }),
    SEEDED,
  );
});

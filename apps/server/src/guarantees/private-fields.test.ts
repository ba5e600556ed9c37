import { brandSchema, lineSchema, publicForm, termsSchema } from '@sales-proposal/core';
import { expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

/** Each field that a schema does not mark public, whenever it was added. */
const privateFields = (schema) =>
  Object.keys(schema.shape).filter((name) => !(name in publicForm(schema).shape));

/** Gives every private field that takes text or an amount a value that stands nowhere else. */
const secretsFor = (schema) =>
  Object.fromEntries(
    privateFields(schema).flatMap((name, index) => {
      const fitting = [`secret-${name}`, `7654.${10 + index}`].find(
        (value) => schema.shape[name].safeParse(value).success,
      );
      return fitting ? [[name, fitting]] : [];
    }),
  );

it('lets no field that is not marked public reach the page or a public reply', async () => {
  const [brand, terms, onLine] = [brandSchema, termsSchema, lineSchema].map(secretsFor);
  expect({ ...brand, ...terms, ...onLine }).toMatchObject({
    pushToken: 'secret-pushToken',
    privateNotes: 'secret-privateNotes',
    unitCost: expect.stringContaining('7654'),
  });
  // How to pay is the one private field that a signed page shows.
  const provider = await server.signUp({ ...brand, paymentDetails: null });
  const sent = await provider.shared({
    ...terms,
    clientEmail: 'secret-@example.com',
    terms: null,
    notes: null,
    lines: [line('Menu', '1000', onLine)],
  });

  const visitor = server.visit(sent);
  const replies = [
    await visitor.page(),
    await visitor.sign({ revision: 0 }),
    await visitor.sign({ signerEmail: 'secret-@example.com' }),
    await visitor.page(),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 409, 200, 200]);

  const published = replies
    .map(({ body }) => (typeof body === 'string' ? body : JSON.stringify(body)))
    .join();
  expect(published).not.toMatch(/secret-|7,?654\.\d\d/);
  for (const name of [brandSchema, termsSchema, lineSchema].flatMap(privateFields))
    expect(published).not.toContain(`"${name}":`);
});

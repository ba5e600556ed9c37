import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

it('describes the routes from their schemas, with no broken reference', async () => {
  const document = await server.get('/openapi.json');
  const create = document.paths['/services'].post;
  expect(create.requestBody.content['application/json'].schema.required).toEqual(['name', 'unitPrice']);
  expect(create.security).toEqual([{ session: [] }]);
  expect(document.paths['/p/{token}/authorise'].post.security).toBeUndefined();
  expect(document.paths['/provider/logo'].put.requestBody.content).toHaveProperty([
    'application/octet-stream',
  ]);

  const referenced = [...JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g)].map(
    (match) => match[1],
  );
  expect(Object.keys(document.components.schemas)).toEqual(
    expect.arrayContaining(['Proposal', ...referenced]),
  );
});

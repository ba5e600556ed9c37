import { randomUUID } from 'node:crypto';
import { HEADING_FONTS } from '@sales-proposal/page';
import sharp from 'sharp';
import { line, PASSWORD, STROKES } from './client';

export const LOGO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

export const routeName = ({ method, url }) => `${[method].flat().at(-1)} ${url}`;

/** A provider with one record of each kind. */
export async function furnishedProvider(server, brand?) {
  const provider = await server.signUp(brand);
  const service = await provider.post('/services', { name: 'Menu', unitPrice: '485' });
  const sent = await provider.shared();
  return {
    ...provider,
    records: {
      brand: await provider.put('/provider/logo', LOGO),
      service,
      template: await provider.post('/templates', { name: 'Wedding', lines: sent.lines }),
      mark: await provider.post('/marks', {
        proposalId: sent.id,
        type: 'snoozed',
        at: sent.sentAt,
        until: sent.expiresAt,
      }),
      draft: await provider.draft(),
      sent,
      ownerLink: await provider.post(`/proposals/${sent.id}/owner-link`),
      recovery: await provider.post('/account/recovery-code', { password: PASSWORD }),
    },
  };
}

/** A record as it would be after an edit that the server has lost. */
function lost(record) {
  const edit = `${randomUUID()}.1`;
  return { ...record, lineage: { writes: [...(record.lineage?.writes ?? []), edit], edit } };
}

/** One valid request for every route, about a furnished provider's records. A route that lacks one fails the guards. */
export function exampleRequest(
  route,
  { email, records: { brand, service, template, mark, draft, sent, ownerLink, recovery } },
) {
  const page = `/p/${sent.publicToken}`;
  const lineId = sent.lines[0].id;
  const examples = {
    'GET /': {},
    'GET /app/*': { path: '/app/index.html' },
    'GET /health': {},
    'GET /openapi.json': {},
    'POST /auth/signup': { body: { email: `${randomUUID()}@example.com`, password: PASSWORD } },
    'POST /auth/signin': { body: { email, password: PASSWORD } },
    'POST /auth/standing': { body: { providerId: randomUUID() } },
    'POST /auth/signout': {},
    'POST /auth/recover': { body: { email, code: recovery.code, newPassword: PASSWORD } },
    'GET /account': {},
    'GET /account/export': {},
    'PUT /account/password': { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
    'POST /account/recovery-code': { body: { password: PASSWORD } },
    'DELETE /account': {},
    'GET /provider': {},
    'PUT /provider': { body: brand },
    'PUT /provider/logo': { body: LOGO },
    'DELETE /provider/logo': {},
    'PUT /images/:id': { path: `/images/${brand.logoId}`, query: { purpose: 'logo' }, body: LOGO },
    'GET /images/:id': { path: `/images/${brand.logoId}` },
    'GET /services': { query: { cursor: `0_${service.id}` } },
    'POST /services': { body: service },
    'POST /services/import': { body: { services: [service] } },
    'POST /services/import/undo': {
      body: { changes: [{ id: service.id, before: { unitPrice: '1.00' }, after: { unitPrice: '2.00' } }] },
    },
    'GET /services/:id': { path: `/services/${service.id}` },
    'PUT /services/:id': {
      path: `/services/${service.id}`,
      body: { ...service, seen: { unitPrice: service.unitPrice } },
    },
    'DELETE /services/:id': { path: `/services/${service.id}` },
    'GET /templates': { query: { cursor: `0_${template.id}` } },
    'POST /templates': { body: template },
    'GET /templates/:id': { path: `/templates/${template.id}` },
    'PUT /templates/:id': { path: `/templates/${template.id}`, body: template },
    'DELETE /templates/:id': { path: `/templates/${template.id}` },
    'GET /marks': { query: { cursor: `0_${mark.id}` } },
    'POST /marks': { body: mark },
    'GET /marks/:id': { path: `/marks/${mark.id}` },
    'PUT /marks/:id': { path: `/marks/${mark.id}`, body: mark },
    'DELETE /marks/:id': { path: `/marks/${mark.id}` },
    'POST /price-lists/read': {
      query: { name: '0', unitPrice: '1', sheet: '0' },
      body: Buffer.from('name,price\nMenu,485\n'),
    },
    'GET /proposals': { query: { cursor: `${draft.createdAt}_${draft.id}` } },
    'POST /proposals': {
      body: {
        ...draft,
        duplicateOf: sent.id,
        lines: [...draft.lines, line('Tent', '9', { serviceId: service.id })],
      },
    },
    'GET /proposals/:id': { path: `/proposals/${sent.id}` },
    'PUT /proposals/:id': { path: `/proposals/${sent.id}`, body: sent },
    'DELETE /proposals/:id': { path: `/proposals/${draft.id}` },
    'POST /proposals/:id/share': { path: `/proposals/${draft.id}/share` },
    'POST /proposals/:id/cancel': { path: `/proposals/${sent.id}/cancel` },
    'POST /proposals/:id/owner-link': { path: `/proposals/${sent.id}/owner-link` },
    'GET /proposals/:id/events': { path: `/proposals/${sent.id}/events`, query: { cursor: '0' } },
    'GET /changes': { query: { since: '0' } },
    'POST /changes': {
      body: {
        edits: [{ kind: 'service', id: service.id, key: 'a key', body: { name: 'Bar', seen: service } }],
      },
    },
    'POST /recovery': {
      body: {
        items: [
          { kind: 'provider', id: brand.id, record: lost(brand) },
          { kind: 'service', id: service.id, record: lost(service) },
          { kind: 'proposal', id: sent.id, record: lost(sent), events: [] },
          { kind: 'proposal', id: draft.id, deletion: draft.lineage },
        ],
      },
    },
    'GET /dashboard': { query: { period: 'all' } },
    'GET /p/:token': { path: page },
    'POST /p/:token/events': {
      path: `${page}/events`,
      body: {
        sessionId: 'a visit',
        events: [
          { type: 'line_viewed', lineId },
          { type: 'selection_changed', lineId, selected: true, quantity: 2 },
        ],
      },
    },
    'GET /proposals/:id/pdf': { path: `/proposals/${sent.id}/pdf` },
    'GET /p/:token/pdf': { path: `${page}/pdf`, query: { copy: 'a key' } },
    'POST /p/:token/replies': {
      path: `${page}/replies`,
      body: { sessionId: 'a visit', kind: 'question', message: 'Is there parking?', lineId },
    },
    'POST /p/:token/authorise': {
      path: `${page}/authorise`,
      body: {
        sessionId: 'a visit',
        signerName: 'Hacienda Norte',
        signerEmail: 'firma@example.com',
        strokes: STROKES,
        lines: sent.lines.map(({ id, quantity }) => ({ id, quantity })),
        expectedTotal: sent.total,
        revision: sent.revision,
      },
    },
    'GET /o/:token': { path: new URL(ownerLink.url).pathname },
    'GET /i/:file': { path: new URL(brand.logoUrl).pathname },
    'GET /f/:file': { path: `/f/${HEADING_FONTS[0].file}` },
  };
  const name = routeName(route);
  if (!examples[name]) throw new Error(`Add an example request for ${name}`);
  return { method: name.split(' ')[0], path: route.url, query: {}, headers: {}, ...examples[name] };
}

export const sendRequest = (api, { method, path, query, body, headers }) =>
  api.send(method, `${path}?${new URLSearchParams(query)}`, body, headers);

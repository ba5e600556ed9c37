import {
  addDays,
  DAY_MS,
  lineFromService,
  type FlatProposal,
  selectionIn,
  type Service,
  stateSelection,
  toInstant,
} from '@sales-proposal/core';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { BRAND, PROPOSALS, SERVICES } from './sample-business';

/** Calls a route as the provider, or as a visitor on a public path. */
export type Call = <Reply>(method: 'POST' | 'PUT', url: string, payload?: object) => Promise<Reply>;

const FLOURISH = Array.from({ length: 160 }, (_, step) => [
  160 + step * 4.2 + 55 * Math.cos(step / 5),
  210 + (120 - step * 0.6) * Math.sin(step / 5),
]);

/** Plays the sample business's history through the API, moving the server's clock with `setTime`. */
export async function seed(call: Call, setTime: (time: number) => void) {
  await call('PUT', '/provider', BRAND);
  await call('PUT', '/provider/logo', await readFile(new URL('logo.png', import.meta.url)));
  const services: Service[] = [];
  for (const service of SERVICES) services.push(await call('POST', '/services', service));

  for (const [title, clientName, guests, daysAgo, reached] of PROPOSALS) {
    const start = Date.now() - daysAgo * DAY_MS;
    setTime(start);
    const lines = services.slice(0, 4).map((service) => ({
      ...lineFromService(service, randomUUID(), 'MXN'),
      quantity: service.unitLabel === 'per guest' ? guests : 1,
    }));
    const eventDate = addDays(toInstant(start).slice(0, 10), 72);
    const proposal = await call<FlatProposal>('POST', '/proposals', {
      title,
      clientName,
      eventDate,
      location: 'Querétaro',
      depositRate: '0.5',
      lines,
    });
    if (reached === 'draft') continue;
    await call('POST', `/proposals/${proposal.id}/share`);
    if (reached === 'cancelled') await call('POST', `/proposals/${proposal.id}/cancel`);
    if (reached === 'sent' || reached === 'cancelled') continue;

    setTime(start + Math.min(2, daysAgo * 0.8) * DAY_MS);
    const [link, sessionId] = [`/p/${proposal.publicToken}`, randomUUID()];
    const events = [
      { type: 'opened' },
      ...lines.slice(0, 2 + (guests % 3)).map(({ id }) => ({ type: 'line_viewed', lineId: id })),
    ];
    await call('POST', `${link}/events`, { sessionId, events });
    if (reached === 'viewed') continue;
    await call('POST', `${link}/authorise`, {
      sessionId,
      signerName: clientName,
      signerEmail: 'eventos@example.com',
      strokes: [FLOURISH],
      ...stateSelection(proposal, selectionIn(proposal)),
      expectedTotal: proposal.total,
      revision: proposal.revision,
    });
  }
}

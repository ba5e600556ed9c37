import {
  addDays,
  DAY_MS,
  type FlatProposal,
  lineFromService,
  type Service,
  toInstant,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { type Call, visit } from './client';
import {
  BRAND,
  COVER,
  GALLERY,
  PACKAGES,
  type Picture,
  pictureFile,
  PROPOSALS,
  SERVICES,
} from './sample-business';

async function setUpBusiness(call: Call, picturesFolder: string) {
  async function upload(pictures: Picture[]) {
    const ids: string[] = [];
    for (const picture of pictures) {
      const id = randomUUID();
      await call('PUT', `/images/${id}`, await readFile(pictureFile(picturesFolder, picture)));
      ids.push(id);
    }
    return ids;
  }

  const [coverId, ...galleryIds] = await upload([COVER, ...GALLERY]);
  await call('PUT', '/provider', { ...BRAND, coverId, galleryIds });
  await call('PUT', '/provider/logo', await readFile(new URL('logo.png', import.meta.url)));
  const services: Service[] = [];
  for (const { pictures = [], ...service } of SERVICES)
    services.push(await call('POST', '/services', { ...service, photoIds: await upload(pictures) }));
  return services.filter(({ archived }) => !archived);
}

const menuFor = (guests: number, services: Service[]) => ({
  headcount: { label: 'Guests', value: guests, min: 10, max: 300 },
  lines: services.map((service) => ({
    ...lineFromService(service, randomUUID(), 'MXN'),
    ...(service.category === PACKAGES && { groupName: PACKAGES, recommended: service.defaultSelected }),
  })),
});

const share = (call: Call, { id }: FlatProposal) => call<FlatProposal>('POST', `/proposals/${id}/share`);

/** The client asks for a better price and signs the revision, and then an amendment that adds the tacos. */
async function negotiate(call: Call, first: FlatProposal, nextDay: () => void) {
  const follow = async (version: object) => share(call, await call('POST', '/proposals', version));
  await (await visit(call, first)).reply('change', 'We love the menu. Is there any room in the price?');
  nextDay();
  const revision = await follow({
    replaces: first.id,
    discountAmount: '8000',
    versionNote: 'We took $8,000 off, for an old friend.',
  });
  nextDay();
  await (await visit(call, revision)).sign();
  nextDay();
  const amendment = await follow({
    amends: revision.id,
    versionNote: 'With the tacos that you asked for.',
    lines: revision.lines
      .filter(({ groupName, preselected }) => preselected || !groupName)
      .map((line) => ({ ...line, required: true, preselected: true, groupName: null, recommended: false })),
  });
  nextDay();
  await (await visit(call, amendment)).sign();
}

/** Plays the sample business's history through the API, moving the server's clock with `setTime`. */
export async function seed(call: Call, picturesFolder: string, setTime: (time: number) => void) {
  const services = await setUpBusiness(call, picturesFolder);

  for (const [title, clientName, guests, daysAgo, reached] of PROPOSALS) {
    let time = Date.now() - daysAgo * DAY_MS;
    const wait = (days: number) => setTime((time += days * DAY_MS));
    wait(0);
    const draft = await call<FlatProposal>('POST', '/proposals', {
      title,
      clientName,
      eventDate: addDays(toInstant(time).slice(0, 10), 72),
      location: 'Querétaro',
      ...menuFor(guests, services),
    });
    if (title === 'Garden wedding')
      await call('POST', '/templates', {
        name: 'Wedding',
        ...pick(draft, [
          'notes',
          'terms',
          'headcount',
          'lines',
          'taxRate',
          'depositRate',
          'instalments',
          'locale',
        ]),
      });
    if (reached === 'draft') continue;
    const proposal = await share(call, draft);
    if (reached === 'cancelled')
      await call('POST', `/proposals/${proposal.id}/cancel`, { lostReason: 'calledOff' });
    if (reached === 'sent' || reached === 'cancelled') continue;

    wait(Math.min(2, daysAgo * 0.8));
    if (reached === 'negotiated') {
      await negotiate(call, proposal, () => wait(1));
      continue;
    }
    const client = await visit(call, proposal);
    if (reached === 'replied') await client.reply('question', 'Could eight of the menus be vegetarian?');
    if (reached === 'authorised') await client.sign();
  }
}

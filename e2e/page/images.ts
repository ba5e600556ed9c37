import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** A block of one colour with a transparent margin. */
export const aLogo = (width, height, color) =>
  sharp({ create: { width, height, channels: 4, background: color } })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: '#0000' })
    .png()
    .toBuffer();

/** Uploads a photo of one colour, and gives its id. */
export async function uploadPhoto(provider, color, id = randomUUID()) {
  const photo = sharp({ create: { width: 900, height: 600, channels: 3, background: color } });
  await provider.put(`/images/${id}`, await photo.jpeg().toBuffer());
  return id;
}

/** Shares one of the trades' jobs, in which every photo is of one colour, or with no colour there are none. */
export async function shareTrade(server, trade, { color = null, ...brandFields } = {}) {
  const ids = [];
  const { brand, offer } = trade(() => ids[ids.push(randomUUID()) - 1]);
  const provider = await server.signUp({ ...brand, ...brandFields });
  if (color) for (const id of ids) await uploadPhoto(provider, color, id);
  return { provider, proposal: await provider.shared(offer) };
}

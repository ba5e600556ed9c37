import pLimit from 'p-limit';
import sharp from 'sharp';

const ACCEPTED_LOADERS = ['Png', 'Jpeg', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`);

// These hold for the whole process, so they are set once: blocking again would fail an upload under way.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ACCEPTED_LOADERS });

/** An interlaced picture is decoded whole, which at the limit of pixels takes up to 400 MB. */
export const decodeAlone = pLimit(1);

export { sharp };

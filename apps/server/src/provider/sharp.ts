import sharp from 'sharp';

const ACCEPTED_LOADERS = ['Png', 'Jpeg', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`);

// These hold for the whole process, so they are set once: blocking again would fail an upload under way.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ACCEPTED_LOADERS });

export { sharp };

// Writes the sample business's pictures into a folder. It is a process of its own, since the server forbids SVG in its.
import sharp from 'sharp';
import { drawPicture } from './pictures';
import { COVER, GALLERY, pictureFile, SERVICES } from './sample-business';

const [folder = '.'] = process.argv.slice(2);
const all = [COVER, ...GALLERY, ...SERVICES.flatMap(({ pictures = [] }) => pictures)];
await Promise.all(
  all.map(async (picture) => {
    // Only the cover needs the large sizes, which take the server longest to make.
    const width = picture === COVER ? undefined : 800;
    await sharp(await drawPicture(...picture))
      .resize({ width })
      .toFile(pictureFile(folder, picture));
  }),
);

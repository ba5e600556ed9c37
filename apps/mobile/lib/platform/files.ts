import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType } from './file-types';

export const fileSize = (uri: string) => Promise.resolve(new File(uri).size);

export const readFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export async function exportFile(name: string, type: FileType, content: string | Uint8Array<ArrayBuffer>) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, FILE_TYPES[type]);
}

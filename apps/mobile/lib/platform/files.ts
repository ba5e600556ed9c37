import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSize = (uri: string) => Promise.resolve(new File(uri).size);

export const readFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export async function exportCsv(name: string, csv: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType } from './file-types';

export interface DownloadWatch {
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

const folder = () => new Directory(Paths.cache, 'downloads');

/** The app that took a file may read it after the share sheet has closed, so it stays until this is called. */
export function clearDownloads() {
  if (folder().exists) folder().delete();
}

/** Streams a file to disk, past the app's memory. Gives the function that hands it to the provider. */
export async function downloadFile(
  { url, headers }: { url: string; headers: Record<string, string> },
  name: string,
  type: FileType,
  { signal, onProgress }: DownloadWatch,
) {
  clearDownloads();
  folder().create();
  const file = await File.downloadFileAsync(url, new File(folder(), name), {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return () => shareAsync(file.uri, FILE_TYPES[type]);
}

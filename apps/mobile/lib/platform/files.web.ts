import { FILE_TYPES, type FileType } from './file-types';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const fileSize = async (uri: string) => (await blobAt(uri)).size;

export const readFile = async (uri: string) => new Uint8Array(await (await blobAt(uri)).arrayBuffer());

export function exportFile(download: string, type: FileType, content: string | Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[type].mimeType }));
  Object.assign(document.createElement('a'), { href, download }).click();
  return Promise.resolve();
}

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const fileSize = async (uri: string) => (await blobAt(uri)).size;

export const readFile = async (uri: string) => new Uint8Array(await (await blobAt(uri)).arrayBuffer());

export function exportCsv(download: string, csv: string) {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download }).click();
  return Promise.resolve();
}

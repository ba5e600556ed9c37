import { create } from 'axios';
import type * as Native from './downloads';

let lastUrl: string | undefined;

export const clearDownloads: typeof Native.clearDownloads = () => {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
};

/** The browser holds a blob outside the page's memory, and moves a large one to disk. */
export const downloadFile: typeof Native.downloadFile = async ({ url, headers }, download, _type, watch) => {
  clearDownloads();
  const { data } = await create().get<Blob>(url, {
    headers,
    responseType: 'blob',
    signal: watch.signal,
    onDownloadProgress: ({ loaded }) => watch.onProgress(loaded),
  });
  const href = (lastUrl = URL.createObjectURL(data));
  return () => Promise.resolve(Object.assign(document.createElement('a'), { href, download }).click());
};

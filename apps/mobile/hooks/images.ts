import { type PageImages, PHOTO_SIDES } from '@sales-proposal/core';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { type CopySize, readUploads } from '@/lib/images/copies';
import { loadImage, type ShownImage } from '@/lib/images/show';
import { workspace } from '@/stores/account';

const RETRY_MS = 8000;
/** Memory holds only what is on screen, or just was. */
const REMEMBERED_MS = 15_000;

const imageQuery = (id: string, size: CopySize) =>
  queryOptions({
    queryKey: ['image', id, size],
    queryFn: ({ signal }) => loadImage(workspace(), id, size, signal),
    meta: { reads: { image: [id] } },
    staleTime: ({ state }) => (state.data?.size === size ? 'static' : 0),
    refetchInterval: ({ state }) => state.data?.size !== size && RETRY_MS,
    gcTime: REMEMBERED_MS,
  });

/** An image by its id: undefined while it loads, and null while neither the phone nor the server can give it. */
export function useImage(id: string | null, size: CopySize = 'small') {
  const { data } = useQuery({ ...imageQuery(id ?? '', size), enabled: id !== null });
  return id === null ? null : data;
}

/** The images that a preview of the client's page needs, as data URIs. Only the cover is large. */
export function usePageImages(ids: string[], coverId: string | undefined): PageImages {
  const key = ids.join();
  const combine = useCallback(
    (results: { data?: ShownImage | null }[]) =>
      Object.fromEntries(
        key.split(',').flatMap((id, index) => {
          const image = results[index]?.data;
          if (!image) return [];
          const { width, height } = image.shape;
          const scale = image.size === 'small' ? Math.min(1, PHOTO_SIDES[0] / Math.max(width, height)) : 1;
          return [[id, { width, height, sources: [{ width: Math.round(width * scale), url: image.uri }] }]];
        }),
      ),
    [key],
  );
  return useQueries({
    queries: ids.map((id) => imageQuery(id, id === coverId ? 'large' : 'small')),
    combine,
  });
}

const uploadsQuery = queryOptions({
  queryKey: ['uploads'],
  queryFn: () => workspace().read(readUploads),
  meta: { reads: { image: 'all' } },
  staleTime: Infinity,
  refetchInterval: false,
});

/** The images that wait to be uploaded, or were refused. */
export const useUploads = () => useQuery(uploadsQuery).data ?? [];

export const useUpload = (id: string) =>
  useQuery({ ...uploadsQuery, select: (uploads) => uploads.find((upload) => upload.id === id) }).data;

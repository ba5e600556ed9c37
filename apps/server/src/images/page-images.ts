import { coverOf, type Offer, type PageImages, photosOnPage, type Provider } from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import { findImages, linkPreviewOf, pathOf } from './store';

/** What a proposal's page needs of images. `isWhole` is false while one of them has yet to be uploaded. */
export async function loadPageImages(context: ProviderContext, provider: Provider, offer: Offer) {
  const ids = photosOnPage(provider, offer);
  const found = await findImages(context, ids);
  const images: PageImages = Object.fromEntries(
    found.map(({ id, width, height, sources }) => [
      id,
      { width, height, sources: sources.map((source) => ({ ...source, url: pathOf(source.url) })) },
    ]),
  );
  const shown = found.find(({ id }) => id === coverOf(provider, offer)?.id)?.url ?? provider.logoUrl;
  return { images, previewImageUrl: shown && linkPreviewOf(shown), isWhole: found.length === ids.length };
}

import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { publicAuthorisation, publicBrand, publicProposal } from '@sales-proposal/core';
import { renderProposalPage, renderSignedPage } from '@sales-proposal/page';
import { contentSecurityPolicy } from '@sales-proposal/page/policy';
import { LRUCache } from 'lru-cache';
import type { Context, ProviderContext } from '../context';
import { loadProposal } from '../proposals/store';
import { linkPreviewOf } from '../provider/set-logo';
import { loadProvider } from '../provider/store';
import { findLink } from './links';

const CACHE_BYTES = 32 * 1024 * 1024;

export const ENCODERS = {
  br: (html: string) =>
    brotliCompressSync(html, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 18 },
    }),
  gzip: (html: string) => gzipSync(html),
  identity: (html: string) => Buffer.from(html),
};
export type Encoding = keyof typeof ENCODERS;

async function renderPage(context: ProviderContext, proposalId: string, encoding: Encoding) {
  const provider = await loadProvider(context);
  const proposal = await loadProposal(context, proposalId);
  const { authorisation } = proposal;
  const common = {
    brand: publicBrand(provider, provider.logoUrl && new URL(provider.logoUrl).pathname),
    url: proposal.url ?? '',
    previewImageUrl: provider.logoUrl && linkPreviewOf(provider.logoUrl),
  };
  const html = authorisation
    ? renderSignedPage({ ...common, signed: publicAuthorisation(authorisation) })
    : renderProposalPage({ ...common, proposal: publicProposal(proposal) });

  return {
    body: ENCODERS[encoding](html),
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': contentSecurityPolicy(common.brand),
      'cache-control': 'private, no-cache',
      vary: 'accept-encoding',
      etag: `W/"${hash('sha1', html, 'base64url')}"`,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    },
  };
}

type Page = Awaited<ReturnType<typeof renderPage>>;

/**
 * Keeps pages rendered and compressed. Every request still asks the database whether the link works and whether
 * the proposal or the brand has changed, so a page is never stale, whichever process made the change.
 */
export function createPageCache(context: Context) {
  const cache = new LRUCache<string, Page & { version: string }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (page) => page.body.length,
  });

  return async (token: string, encoding: Encoding): Promise<Page | undefined> => {
    const link = await findLink(context, token);
    if (!link) return undefined;
    const key = `${token} ${encoding}`;
    // After a restore the counters repeat, with other contents.
    const version = `${link.feedEpoch} ${link.seq} ${link.brandSeq}`;
    const cached = cache.get(key);
    if (cached?.version === version) return cached;

    const page = await renderPage({ ...context, providerId: link.providerId }, link.id, encoding);
    cache.set(key, { ...page, version });
    return page;
  };
}

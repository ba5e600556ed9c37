import { hash } from 'node:crypto';
import { negotiate } from '@fastify/accept-negotiator';
import { publicAuthorisation, publicBrand, publicProposal } from '@sales-proposal/core';
import { renderProposalPage, renderSignedPage } from '@sales-proposal/page';
import { contentSecurityPolicy } from '@sales-proposal/page/policy';
import { LRUCache } from 'lru-cache';
import type { Context, ProviderContext } from '../context';
import { loadProposal } from '../proposals/store';
import { linkPreviewOf } from '../provider/set-logo';
import { loadProvider } from '../provider/store';
import type { Link } from './links';
import { byteLength, ENCODERS, type Encoding } from './page-body';

const CACHE_BYTES = 24 * 1024 * 1024;
/** From about 20 lines, Brotli saves enough over gzip to be worth compressing the whole page for. */
const LONG_PAGE = 85_000;

const acceptedEncodings = (header: string) =>
  (['br', 'gzip'] as const).filter((name) => negotiate(header, [name]));

async function renderPage(context: ProviderContext, proposalId: string, accepted: Encoding[]) {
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

  const encoding = accepted.at(html.length > LONG_PAGE ? 0 : -1) ?? 'identity';
  const body = ENCODERS[encoding](html);
  return {
    ...body,
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-length': byteLength(body.pieces),
      'content-security-policy': contentSecurityPolicy(common.brand),
      'cache-control': 'private, no-cache',
      vary: 'accept-encoding',
      etag: `W/"${hash('sha1', html, 'base64url')}"`,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    },
  };
}

export type Page = Awaited<ReturnType<typeof renderPage>>;

/**
 * Keeps pages rendered and compressed. Every request still asks the database whether the link works and whether
 * the proposal or the brand has changed, so a page is never stale, whichever process made the change.
 */
export function createPageCache(context: Context) {
  const cache = new LRUCache<string, Page & { version: string }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (page) => page.ownBytes,
  });

  return async (link: Link, acceptEncoding = ''): Promise<Page> => {
    const accepted = acceptedEncodings(acceptEncoding);
    const key = [link.providerId, link.id, ...accepted].join();
    // After a restore the counters repeat, with other contents.
    const version = `${link.feedEpoch} ${link.seq} ${link.brandSeq}`;
    const cached = cache.get(key);
    if (cached?.version === version) return cached;

    const page = await renderPage({ ...context, providerId: link.providerId }, link.id, accepted);
    cache.set(key, { ...page, version });
    return page;
  };
}

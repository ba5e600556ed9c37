import { publicAgreement, publicBrand, publicProposal } from '@sales-proposal/core';
import { renderExpiredPage, renderProposalPage, renderSignedPage } from '@sales-proposal/page';
import { contentSecurityPolicy } from '@sales-proposal/page/policy';
import { LRUCache } from 'lru-cache';
import type { Context, ProviderContext } from '../context';
import { loadPageImages } from '../images/page-images';
import { pathOf } from '../images/store';
import { loadProposal } from '../proposals/store';
import { loadProvider } from '../provider/store';
import { earlierVersionOf } from './earlier-version';
import type { Link } from './links';
import { compressedPage, type Encoding, encodingFor, gunzipped, type Page } from './send-page';

/** Room for about 1,600 compressed pages. */
const CACHE_BYTES = 64 * 1024 * 1024;

async function renderPage(context: ProviderContext, link: Link, encoding: Encoding) {
  const provider = await loadProvider(context);
  const proposal = await loadProposal(context, link.id);
  const { agreement } = proposal;
  const { isWhole, ...pictures } = await loadPageImages(context, provider, proposal.offer);
  const common = {
    brand: publicBrand(provider, provider.logoUrl && pathOf(provider.logoUrl)),
    url: proposal.url ?? '',
    ...pictures,
  };
  const html = agreement
    ? renderSignedPage({
        ...common,
        agreement: publicAgreement(agreement),
        number: proposal.number,
        version: proposal.version,
        isAmended: proposal.amendedBy !== null,
        paymentDetails: provider.paymentDetails,
      })
    : link.isExpired
      ? renderExpiredPage({ ...common, proposal: publicProposal(proposal) })
      : renderProposalPage({
          ...common,
          proposal: publicProposal(proposal),
          ...(await earlierVersionOf(context, proposal)),
        });
  const policy = contentSecurityPolicy({ brand: common.brand, offer: (agreement ?? proposal).offer });
  return { page: await compressedPage(Buffer.from(html), policy, encoding), isWhole };
}

/**
 * Keeps pages rendered and compressed. Every request still asks the database whether the link works and whether
 * the proposal or the brand has changed, so a page is never stale, whichever process made the change.
 */
export function createPageCache(context: Context) {
  const cache = new LRUCache<string, Page & { version: string }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (page) => page.body.buffer.byteLength,
  });

  async function pageIn(encoding: Encoding, link: Link): Promise<Page> {
    const key = [link.providerId, link.id, encoding].join();
    // After a restore the counters repeat, with other contents.
    const version = `${link.feedEpoch} ${link.seq} ${link.brandSeq} ${link.isExpired}`;
    const cached = cache.get(key);
    if (cached?.version === version) return cached;

    const { page, isWhole } = await renderPage({ ...context, providerId: link.providerId }, link, encoding);
    // An image's arrival changes neither the proposal nor the brand.
    if (isWhole) cache.set(key, { ...page, version });
    return page;
  }

  return async (link: Link, acceptEncoding = '') => {
    const encoding = encodingFor(acceptEncoding);
    // No browser asks for a plain page, and each one kept would push out four compressed ones.
    return encoding ? pageIn(encoding, link) : gunzipped(await pageIn('gzip', link));
  };
}

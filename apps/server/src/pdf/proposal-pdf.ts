import {
  businessCountry,
  isOpen,
  price,
  type Proposal,
  type Provider,
  publicBrand,
  publicOffer,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import type { ProviderContext } from '../context';
import { fileOf, readImageFile } from '../images/store';
import { loadProvider } from '../provider/store';

const LETTER_COUNTRIES = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

async function logoAsDataUri({ db }: ProviderContext, { logoUrl }: Provider) {
  if (!logoUrl) return null;
  const logo = await readImageFile(db, fileOf(logoUrl));
  const type = /\.(png|jpg)$/.exec(logoUrl)?.[1]?.replace('jpg', 'jpeg');
  return logo && type ? `data:image/${type};base64,${logo.toString('base64')}` : null;
}

function markOf({ status, sentAt, replacedBy, amendedBy }: Proposal) {
  if (!sentAt) return 'draft';
  if (replacedBy) return 'replaced';
  if (amendedBy) return 'amended';
  return status === 'expired' || status === 'cancelled' ? status : null;
}

interface Copy {
  proposal: Proposal;
  /** Only the provider's copy and the signer's own hold the signature and the signer's e-mail. */
  withSignature: boolean;
}

/** All that a PDF may show. It is made of public views, so nothing private can reach one. */
async function contentOf(context: ProviderContext, { proposal, withSignature }: Copy) {
  const provider = await loadProvider(context);
  const { agreement } = proposal;
  const offer = agreement?.offer ?? publicOffer(proposal.offer);
  return {
    ...pick(proposal, ['number', 'version']),
    mark: markOf(proposal),
    paper: LETTER_COUNTRIES.includes(businessCountry(provider)) ? ('LETTER' as const) : ('A4' as const),
    brand: {
      ...publicBrand(provider, null),
      ...(agreement && { businessName: agreement.businessName, ...agreement.businessDetails }),
    },
    logo: await logoAsDataUri(context, provider),
    offer,
    breakdown: agreement?.breakdown ?? price(offer, proposal.selection),
    headcount: (agreement ?? proposal).selection.headcount,
    url: isOpen(proposal.status) ? proposal.url : null,
    paymentDetails: agreement && provider.paymentDetails,
    signing: agreement && {
      ...pick(proposal, ['sentAt', 'firstViewedAt']),
      ...pick(agreement.frozen, ['signerName', 'signedAt', 'fingerprint']),
      signerEmail: withSignature ? agreement.frozen.signerEmail : null,
      signatureSvg: withSignature ? agreement.frozen.signatureSvg : null,
    },
  } as const;
}

export type PdfContent = Awaited<ReturnType<typeof contentOf>>;

export async function proposalPdf(context: ProviderContext, copy: Copy) {
  const content = await contentOf(context, copy);
  const bytes = await context.inTurn(context.providerId, () => context.heavyWork('drawPdf', content));
  return Buffer.from(bytes);
}

// Importers see only this file, so they need no setting for the page's JSX. src/index.tsx is checked against it.
import type { PageImages, PublicAgreement, PublicBrand, PublicProposal } from '@sales-proposal/core';

export interface SharedLink {
  url: string;
  /** A JPEG for link previews, at an absolute address: the cover, or else the logo. */
  previewImageUrl: string | null;
}

export interface ProposalPage {
  brand: PublicBrand;
  proposal: PublicProposal;
  images?: PageImages;
  /** On a revision: the earlier version, and this one as it stood when it took over the link. */
  revised?: { before: PublicProposal; after: PublicProposal };
  /** On an amendment: the signed proposal. */
  amended?: PublicProposal;
}

export interface SignedPage {
  brand: PublicBrand;
  agreement: PublicAgreement;
  /** The proposal's, which is the reference for payments. */
  number?: number | null;
  version?: number;
  paymentDetails: string | null;
  /** A signed amendment stands in for this agreement. */
  isAmended?: boolean;
}

export type ExpiredPage = Pick<ProposalPage, 'brand' | 'proposal'> & Pick<SharedLink, 'url'>;

export type NoticeKind = 'unavailable' | 'retry';

/** The page on which a client chooses and signs. */
export function renderProposalPage(page: SharedLink & ProposalPage): string;

/** The business's contacts and a way to ask for a new proposal, with nothing of the client or the prices. */
export function renderExpiredPage(page: ExpiredPage): string;

/** The read-only thanks, how to pay, and the record. */
export function renderSignedPage(page: SharedLink & SignedPage): string;

/** The same page for the wizard. It works offline, and saves, tracks and signs nothing. */
export function renderPreviewPage(page: ProposalPage): string;

/** Unbranded, in both languages, and the same for every visitor. */
export function renderNoticePage(kind: NoticeKind): string;

/** The WOFF2 files that pages ask for under `/f/`. Each is named by its contents. */
export const HEADING_FONTS: { file: string; base64: string }[];

// Importers see only this file, so they need no setting for the page's JSX. src/index.tsx is checked against it.
import type { PublicAgreement, PublicBrand, PublicProposal } from '@sales-proposal/core';

export interface SharedLink {
  url: string;
  /** An absolute 600×600 JPEG for link previews, or null with no logo. */
  previewImageUrl: string | null;
}

export type NoticeKind = 'unavailable' | 'retry';

/** The page on which a client chooses and signs. */
export function renderProposalPage(
  page: SharedLink & { brand: PublicBrand; proposal: PublicProposal },
): string;

/** The read-only thanks and printable record. */
export function renderSignedPage(
  page: SharedLink & { brand: PublicBrand; agreement: PublicAgreement },
): string;

/** The same page for the wizard. It works offline, and saves, tracks and signs nothing. */
export function renderPreviewPage(page: { brand: PublicBrand; proposal: PublicProposal }): string;

/** Unbranded, in both languages, and the same for every visitor. */
export function renderNoticePage(kind: NoticeKind): string;

import type { PublicBrand, PublicOffer } from '@sales-proposal/core';

/** The Content-Security-Policy header for a proposal's pages, or with null for a notice page. */
export function contentSecurityPolicy(page: { brand: PublicBrand; offer: PublicOffer } | null): string;

import type { PublicBrand } from '@sales-proposal/core';

/** The Content-Security-Policy header for a brand's pages, or with null for a notice page. */
export function contentSecurityPolicy(brand: PublicBrand | null): string;

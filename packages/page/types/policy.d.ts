import type { PublicBrand } from '@sales-proposal/core';

/** The Content-Security-Policy header for a brand's pages, or with null for a notice page. */
export function contentSecurityPolicy(brand: PublicBrand | null): string;

/** A `srcdoc` frame inherits its parent's policy, so whoever frames the preview adds this to its `script-src`. */
export const PREVIEW_SCRIPT_SOURCE: string;

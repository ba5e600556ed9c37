// What build.ts writes to dist/assets.js.
import type { TypeStyle } from '@sales-proposal/core';

export const proposalScript: string;
export const recordScript: string;
export const expiredScript: string;
export const pageStyles: string;
export const noticeStyles: string;
export const headingFonts: Record<TypeStyle, { file: string; base64: string }>;

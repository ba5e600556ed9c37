// eslint-disable-next-line no-restricted-imports -- Only the server imports this entry point, and hashing needs Node.
import { createHash } from 'node:crypto';
import { expiredScript, noticeStyles, pageStyles, proposalScript, recordScript } from '#assets';
import type * as Api from '../types/policy';
import { brandStyles } from './document/brand-styles';

const hashSource = (text: string) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const EVERY_PAGE =
  "default-src 'none'; img-src 'self' data:; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";
const NOTICE = `${EVERY_PAGE}; style-src ${hashSource(noticeStyles)}`;
const SCRIPTS = `script-src ${[proposalScript, recordScript, expiredScript].map(hashSource).join(' ')}`;
const PAGE_STYLES = hashSource(pageStyles);

export const contentSecurityPolicy: typeof Api.contentSecurityPolicy = (page) =>
  page
    ? `${EVERY_PAGE}; ${SCRIPTS}; font-src 'self'; style-src ${PAGE_STYLES} ${hashSource(brandStyles(page.brand, page.offer))}`
    : NOTICE;

import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { headingFonts } from '#assets';
import type * as Api from '../types';
import { ExpiredDocument } from './document/expired-document';
import { NoticeDocument } from './document/notice-document';
import { ProposalDocument } from './document/proposal-document';
import { SignedDocument } from './document/signed-document';

const toHtml = (document: VNode) => `<!doctype html>${renderToString(document)}`;

export const renderProposalPage: typeof Api.renderProposalPage = ({ url, previewImageUrl, ...page }) =>
  toHtml(<ProposalDocument {...page} link={{ url, previewImageUrl }} />);

export const renderPreviewPage: typeof Api.renderPreviewPage = (page) =>
  toHtml(<ProposalDocument {...page} link={null} />);

export const renderSignedPage: typeof Api.renderSignedPage = ({ url, previewImageUrl, ...page }) =>
  toHtml(<SignedDocument {...page} link={{ url, previewImageUrl }} />);

export const renderExpiredPage: typeof Api.renderExpiredPage = (page) =>
  toHtml(<ExpiredDocument {...page} />);

export const renderNoticePage: typeof Api.renderNoticePage = (kind) => toHtml(<NoticeDocument kind={kind} />);

export const HEADING_FONTS: typeof Api.HEADING_FONTS = Object.values(headingFonts);

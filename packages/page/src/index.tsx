import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type * as Api from '../types';
import { NoticeDocument } from './document/notice-document';
import { ProposalDocument } from './document/proposal-document';
import { SignedDocument } from './document/signed-document';

const toHtml = (document: VNode) => `<!doctype html>${renderToString(document)}`;

export const renderProposalPage: typeof Api.renderProposalPage = ({ brand, proposal, ...link }) =>
  toHtml(<ProposalDocument brand={brand} proposal={proposal} link={link} />);

export const renderPreviewPage: typeof Api.renderPreviewPage = ({ brand, proposal }) =>
  toHtml(<ProposalDocument brand={brand} proposal={proposal} link={null} />);

export const renderSignedPage: typeof Api.renderSignedPage = ({ brand, agreement, ...link }) =>
  toHtml(<SignedDocument brand={brand} agreement={agreement} link={link} />);

export const renderNoticePage: typeof Api.renderNoticePage = (kind) => toHtml(<NoticeDocument kind={kind} />);

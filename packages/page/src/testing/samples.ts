import { DEFAULT_BRAND, publicProposal } from '@sales-proposal/core';
import { aProposal } from '@sales-proposal/core/testing';

export const LINK = { url: 'https://example.com/p/abc', previewImageUrl: null };

export const aBrand = (fields = {}) => ({
  ...DEFAULT_BRAND,
  businessName: 'Banquetes del Sol',
  logoUrl: null,
  logoShape: null,
  ...fields,
});

export const aPublicProposal = (fields = {}) => publicProposal(aProposal({ locale: 'en-US', ...fields }));

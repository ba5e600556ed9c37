import type { Proposal } from '../proposal/proposal';
import { formatNumber } from './versions';

const NOUNS = {
  'en-US': { draft: 'Draft', shared: 'Proposal' },
  'es-MX': { draft: 'Borrador', shared: 'Propuesta' },
};

/** "Propuesta-0042-v2.pdf". It holds nobody's text, so it is safe in a header and on any disk. */
export function pdfName({ number, version, offer }: Proposal) {
  const { draft, shared } = NOUNS[offer.locale];
  return number === null ? `${draft}.pdf` : `${shared}-${formatNumber(number)}-v${version}.pdf`;
}

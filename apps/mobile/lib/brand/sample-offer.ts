import {
  blankOffer,
  type Brand,
  type Instant,
  type Line,
  LINE_DEFAULTS,
  lineFromService,
  type Offer,
  roundAmount,
  type Service,
} from '@sales-proposal/core';
import { t } from 'i18next';

const SHOWN_SERVICES = 3;

/** What a new proposal would look like, with the catalogue's first services. It is never saved. */
export function sampleOffer(brand: Brand, services: Service[], now: Instant): Offer {
  const { currency, locale: lng } = brand;
  const lines = services
    .filter(({ archived }) => !archived)
    .slice(0, SHOWN_SERVICES)
    .map((service) => ({ ...lineFromService(service, service.id, currency), perHeads: null }));
  const standIn: Line = {
    ...LINE_DEFAULTS,
    id: 'sample',
    nameSnapshot: t('brand.sampleService', { lng }),
    unitPrice: roundAmount('1000', currency),
    preselected: true,
  };
  return {
    ...blankOffer(brand, now),
    title: t('brand.sampleTitle', { lng }),
    clientName: t('brand.sampleClient', { lng }),
    lines: lines.length > 0 ? lines : [standIn],
  };
}

import type { Status } from '@sales-proposal/core';

export const BRAND = {
  businessName: 'Banquetes del Sol',
  primaryColor: '#7A2E3B',
  accentColor: '#E3A83B',
  taxRate: '0.16',
  locale: 'en-US',
  contactEmail: 'hola@example.com',
  defaultTerms: 'The deposit holds the date. The balance is due one week before the event.',
};

export const SERVICES = [
  {
    name: 'Three-course menu',
    unitPrice: '485',
    unitLabel: 'per guest',
    required: true,
    description: 'Starter, main course and dessert, served at the table.',
  },
  {
    name: 'Open bar, 5 hours',
    unitPrice: '260',
    unitLabel: 'per guest',
    defaultSelected: true,
    description: 'Drinks, mixers, ice and two bartenders.',
  },
  { name: 'Dessert table', unitPrice: '6500', unitLabel: 'per event', defaultSelected: true },
  { name: 'Late-night tacos', unitPrice: '95', unitLabel: 'per guest' },
  { name: 'Waiting staff', unitPrice: '900', unitLabel: 'per waiter', defaultSelected: true },
  { name: 'Coffee station', unitPrice: '2800', unitLabel: 'per event' },
  { name: 'Linen and tableware', unitPrice: '320', unitLabel: 'per table' },
  { name: 'Chocolate fountain', unitPrice: '1900', unitLabel: 'per event', archived: true },
];

/** Oldest first. `reached` is how far each one came; those left open for over 15 days have expired since. */
export const PROPOSALS: [
  title: string,
  clientName: string,
  guests: number,
  daysAgo: number,
  reached: Status,
][] = [
  ['Anniversary dinner', 'Viñedos del Bajío', 45, 150, 'authorised'],
  ['Graduation party', 'Colegio Los Arcos', 90, 118, 'authorised'],
  ['Summer picnic', 'Talleres Unidos', 70, 100, 'viewed'],
  ['Gallery opening', 'Galería Poniente', 60, 86, 'authorised'],
  ['Sales convention', 'Grupo Altiplano', 130, 58, 'authorised'],
  ['Charity breakfast', 'Fundación Raíces', 50, 40, 'cancelled'],
  ['Staff posada', 'Talleres Unidos', 80, 28, 'authorised'],
  ['Awards dinner', 'Grupo Altiplano', 65, 14, 'viewed'],
  ['Board lunch', 'Notaría Centro', 12, 2, 'sent'],
  ['Harvest festival', 'Viñedos del Bajío', 150, 2, 'authorised'],
  ['Product launch', 'Estudio Cinco', 40, 1, 'sent'],
  ['Spring brunch', 'Galería Poniente', 35, 0.5, 'draft'],
  ['Garden wedding', 'Hacienda Norte', 120, 0.02, 'viewed'],
];

import type { NewService, Status } from '@sales-proposal/core';
import { join } from 'node:path';
import type { Scene } from './pictures';

export type Picture = [scene: Scene, variant: number];

export const pictureFile = (folder: string, picture: Picture) => join(folder, `${picture.join('-')}.jpg`);

export const COVER: Picture = ['garden', 0];
export const GALLERY: Picture[] = [
  ['flowers', 2],
  ['cake', 1],
  ['dish', 3],
  ['garden', 3],
  ['drinks', 2],
  ['couple', 0],
];

export const BRAND = {
  businessName: 'Banquetes del Sol',
  primaryColor: '#7A2E3B',
  accentColor: '#E3A83B',
  typeStyle: 'classic',
  coverFocus: { x: 0.5, y: 0.4 },
  about:
    'A family kitchen in Querétaro. We have cooked for 600 weddings, and each menu starts at the market.',
  links: ['https://www.example.com/', 'https://social.example/banquetesdelsol'],
  legalName: 'Banquetes del Sol, S.A. de C.V.',
  taxId: 'XAXX010101000',
  address: 'Calle del Lago 12, Querétaro',
  // No bank has the code 999.
  paymentDetails: 'Transfer to Banquetes del Sol, S.A. de C.V.\nCLABE 999180000000012346',
  taxRate: '0.16',
  depositRate: '0.3',
  instalments: [{ rate: '0.4', daysFromEvent: -30 }],
  locale: 'en-US',
  contactEmail: 'hola@example.com',
  defaultGreeting:
    'Here is the day we talked about. Set your guest count, add what you like, and the total follows.',
  defaultTerms:
    'The deposit holds the date.\n- The guest count is final 15 days before.\n- Extra hours are charged on the day.',
};

/** Proposals offer the services of this category as packages, of which the client chooses one. */
export const PACKAGES = 'Drinks';

const forEachGuest = { unitLabel: 'per guest', perHeads: 1 };
const forTheEvent = { unitLabel: 'per event', quantityFixed: true };

export const SERVICES: (NewService & { pictures?: Picture[] })[] = [
  {
    name: 'Three-course menu',
    category: 'Food',
    unitPrice: '485',
    unitCost: '290',
    ...forEachGuest,
    required: true,
    description: 'Starter, main course and dessert, served at the table.',
    pictures: [
      ['dish', 0],
      ['dish', 1],
      ['cake', 0],
    ],
  },
  {
    name: 'Dessert table',
    category: 'Food',
    unitPrice: '6500',
    unitCost: '3400',
    ...forTheEvent,
    defaultSelected: true,
    description: 'Twelve kinds, refilled all night.',
    pictures: [['cake', 2]],
  },
  {
    name: 'Late-night tacos',
    category: 'Food',
    unitPrice: '95',
    unitCost: '48',
    ...forEachGuest,
    description: 'From the grill at midnight.',
    pictures: [['dish', 4]],
  },
  {
    name: 'Soft drinks',
    category: PACKAGES,
    unitPrice: '120',
    unitCost: '45',
    ...forEachGuest,
    description: '- Three aguas frescas\n- Sodas and ice\n- Café de olla',
    pictures: [['drinks', 1]],
  },
  {
    name: 'Open bar',
    category: PACKAGES,
    unitPrice: '260',
    unitCost: '140',
    ...forEachGuest,
    defaultSelected: true,
    description: '- All soft drinks\n- Tequila, mezcal and beer\n- Five hours',
    pictures: [['drinks', 0]],
  },
  {
    name: 'Premium bar',
    category: PACKAGES,
    unitPrice: '420',
    unitCost: '230',
    ...forEachGuest,
    description: '- All of the open bar\n- Two house cocktails\n- Seven hours',
    pictures: [['drinks', 3]],
  },
  {
    name: 'Table with flowers',
    category: 'Tables and staff',
    unitPrice: '650',
    unitCost: '380',
    unitLabel: 'per table',
    perHeads: 10,
    defaultSelected: true,
    pictures: [['flowers', 0]],
  },
  {
    name: 'Waiting staff',
    category: 'Tables and staff',
    unitPrice: '900',
    unitCost: '650',
    unitLabel: 'per waiter',
    perHeads: 15,
    defaultSelected: true,
  },
  { name: 'Chocolate fountain', category: 'Food', unitPrice: '1900', ...forTheEvent, archived: true },
];

/**
 * Oldest first. `reached` is how far each one came; those left open for over 15 days have expired since.
 * A negotiated one was answered by the client, revised, signed and then amended.
 */
export const PROPOSALS: [
  title: string,
  clientName: string,
  guests: number,
  daysAgo: number,
  reached: Status | 'replied' | 'negotiated',
][] = [
  ['Anniversary dinner', 'Viñedos del Bajío', 45, 150, 'authorised'],
  ['Graduation party', 'Colegio Los Arcos', 90, 118, 'authorised'],
  ['Summer picnic', 'Talleres Unidos', 70, 100, 'viewed'],
  ['Gallery opening', 'Galería Poniente', 60, 86, 'authorised'],
  ['Sales convention', 'Grupo Altiplano', 130, 58, 'authorised'],
  ['Charity breakfast', 'Fundación Raíces', 50, 40, 'cancelled'],
  ['Staff posada', 'Talleres Unidos', 80, 28, 'authorised'],
  ['Awards dinner', 'Grupo Altiplano', 65, 14, 'viewed'],
  ['Harvest festival', 'Viñedos del Bajío', 150, 7, 'negotiated'],
  ['Board lunch', 'Notaría Centro', 12, 2, 'sent'],
  ['Product launch', 'Estudio Cinco', 40, 1, 'replied'],
  ['Spring brunch', 'Galería Poniente', 35, 0.5, 'draft'],
  ['Garden wedding', 'Hacienda Norte', 120, 0.02, 'viewed'],
];

import type { Offer, Pair } from '@sales-proposal/core';
import type { STARTER_SERVICES } from './starter-services';

export interface StarterTemplate {
  name: Pair;
  /** What the client picks one of. */
  packages?: Pair;
  headcount?: { label: Pair; value: number; min: number; max: number };
  pricing: Partial<Pick<Offer, 'serviceRate'>> & Pick<Offer, 'depositRate' | 'instalments'>;
}

const GUESTS = { label: ['Guests', 'Invitados'], value: 100, min: 50, max: 200 } as const;

const due = (rate: string, daysFromEvent: number) => ({ label: null, rate, dueDate: null, daysFromEvent });
const halfAhead = { depositRate: '0.5', instalments: [due('0.5', -7)] };
const overTheJob = { depositRate: '0.3', instalments: [due('0.4', 30)] };

export const STARTER_TEMPLATES: Record<keyof typeof STARTER_SERVICES, StarterTemplate> = {
  catering: {
    name: ['Wedding banquet', 'Banquete de boda'],
    packages: ['Menu', 'Menú'],
    headcount: GUESTS,
    pricing: { serviceRate: '0.1', depositRate: '0.3', instalments: [due('0.4', -60), due('0.3', -7)] },
  },
  photography: {
    name: ['Photo packages', 'Paquetes de foto'],
    packages: ['Package', 'Paquete'],
    pricing: halfAhead,
  },
  design: {
    name: ['Brand identity', 'Identidad de marca'],
    pricing: { depositRate: '0.5', instalments: [] },
  },
  events: { name: ['Decorated event', 'Evento con decoración'], headcount: GUESTS, pricing: halfAhead },
  furniture: { name: ['Furniture hire', 'Renta de mobiliario'], headcount: GUESTS, pricing: halfAhead },
  tours: {
    name: ['Group outing', 'Salida en grupo'],
    packages: ['Outing', 'Recorrido'],
    headcount: { label: ['Travellers', 'Viajeros'], value: 10, min: 2, max: 40 },
    pricing: { depositRate: '0.3', instalments: [due('0.7', -15)] },
  },
  consultancy: { name: ['Consulting project', 'Proyecto de consultoría'], pricing: overTheJob },
  construction: { name: ['Remodelling', 'Remodelación'], pricing: overTheJob },
  music: { name: ['Party music', 'Música para fiesta'], packages: ['Music', 'Música'], pricing: halfAhead },
};

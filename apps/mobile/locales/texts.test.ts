import '@/lib/i18n';
import {
  LOCALES,
  newServiceSchema,
  offerProblems,
  SERVICE_DEFAULTS,
  sharingProblems,
  templateContentSchema,
} from '@sales-proposal/core';
import { anOffer, NOW } from '@sales-proposal/core/testing';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { starterServices, starterTemplate, TRADES } from '@/lib/catalogue/starters';
import { ALL_TEXTS } from '.';

it('has every text in both languages, with the same blanks to fill', () => {
  const blanks = (text) => String(text.match(/{{\w+}}/g)?.sort());
  const pairs = Object.values(ALL_TEXTS).flatMap(Object.values);
  expect(
    pairs.filter(([english, spanish]) => !english || !spanish || blanks(english) !== blanks(spanish)),
  ).toEqual([]);
});

it('counts in both languages on an engine without plural rules', () => {
  const counted = LOCALES.flatMap((lng) => [0, 1, 2].map((count) => t('catalogue.count', { count, lng })));
  expect(counted).toEqual([
    '0 servicios',
    '1 servicio',
    '2 servicios',
    '0 services',
    '1 service',
    '2 services',
  ]);
});

it("keeps users' text as text inside a message", () => {
  const [client, title] = ['{{title}} <b>', '$t(common.save) $& {{client}}'];
  expect(t('messages.answer', { client, title })).toBe(
    `Hello ${client}, thank you for your message about “${title}”.`,
  );
});

it.each(LOCALES)(
  'has starter services in %s that the catalogue accepts, each under its own name',
  (locale) => {
    const names = starterServices(locale).map(
      (starter) => newServiceSchema.parse({ ...starter, unitPrice: '1' }).name,
    );
    expect(new Set(names).size).toBe(names.length);
  },
);

it.each(TRADES)('has a template for %s that can be shared, of all its starters or of any one', (trade) => {
  const services = starterServices('es-MX')
    .filter((starter) => starter.trade === trade)
    .map((starter) => ({ ...SERVICE_DEFAULTS, ...starter, id: randomUUID(), unitPrice: '100.00' }));
  for (const held of [services, ...services.map((service) => [service])]) {
    const offer = anOffer(templateContentSchema.parse(starterTemplate(trade, anOffer(), held)));
    expect(offer.lines).toHaveLength(held.length);
    expect({ ...offerProblems(offer), ...sharingProblems(offer, NOW) }).toEqual({});
  }
});

import '@/lib/i18n';
import { LOCALES, newServiceSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { starterServices } from '@/lib/catalogue/starters';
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
  expect(t('proposal.originalText', { client, title })).toBe(
    `${client} can still sign the earlier “${title}” at its old price.`,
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

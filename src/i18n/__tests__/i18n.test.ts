// As on Hermes.
delete Intl.PluralRules;
const { createI18n, resources } = require('..');
const { createFormats } = require('../formats');
const { languageFor } = require('../languages');

/** Each key, with the placeholders in its text. */
const outline = (tree, path = '') =>
  typeof tree === 'string'
    ? [
        `${path} ${tree.match(/{{\w+}}/g)?.sort() ?? ''} ${tree.trim() ? 'filled' : 'empty'}`,
      ]
    : Object.entries(tree).flatMap(([key, branch]) =>
        outline(branch, `${path}.${key}`),
      );

const formatsIn = language => createFormats(createI18n(language));

test.each(['es', 'fr'])(
  '%s has every key and placeholder that English has, and no more',
  language => {
    expect(outline(resources[language])).toEqual(outline(resources.en));
  },
);

test('plurals follow each language without the engine’s own rules', () => {
  const counted = language =>
    [0, 1, 2].map(count => createI18n(language).t('common.images', { count }));
  expect(counted('en')).toEqual(['0 images', '1 image', '2 images']);
  expect(counted('es')).toEqual(['0 imágenes', '1 imagen', '2 imágenes']);
  expect(counted('fr')).toEqual(['0 image', '1 image', '2 images']);
});

test('the language is the chosen one, else the first known to both, else English', () => {
  expect(languageFor('es', ['fr-FR'])).toBe('es');
  expect(languageFor('system', ['de-DE', 'fr-CA', 'es'])).toBe('fr');
  expect(languageFor('system', ['ja-JP'])).toBe('en');
});

test.each([
  ['en', 0, '0 B'],
  ['en', 3200, '3.1 KB'],
  ['en', 204_800, '200 KB'],
  ['en', 1_048_000, '1.0 MB'],
  ['es', 4_404_019, '4,2 MB'],
  ['fr', 3 * 2 ** 30, '3,0 Go'],
])('in %s, %i bytes are %s', (language, bytes, text) => {
  expect(formatsIn(language).bytes(bytes)).toBe(text.replace(' ', '\u00a0'));
});

test.each([
  [2170, 100, '21.7× smaller'],
  [100, 95, '5% smaller'],
  [100, 100, 'Same size'],
  [100, 110, '10% larger'],
  [100, 250, '2.5× larger'],
])('from %i to %i bytes is "%s"', (before, after, text) => {
  expect(formatsIn('en').ratio(before, after).replace('\u00a0', ' ')).toBe(
    text,
  );
});

test('dates and times follow the language', () => {
  const evening = new Date(2020, 2, 9, 19, 48).toISOString();
  const written = language =>
    `${formatsIn(language).day(evening)} ${formatsIn(language).time(evening)}`;
  expect(['en', 'es', 'fr'].map(written)).toEqual([
    'Mar 9, 2020 7:48 PM',
    '9 mar 2020 19:48',
    '9 mars 2020 19:48',
  ]);
  expect(formatsIn('es').day(new Date().toISOString())).toBe('Hoy');
});

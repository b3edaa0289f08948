import { createI18n } from './createI18n';
import * as en from './en';
import * as my from './my';

const PLURAL_SUFFIX = /_(one|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(translations) {
  const keys = listEntries(translations).map(([key]) => key.replace(PLURAL_SUFFIX, ''));
  return [...new Set(keys)].sort();
}

function listPlaceholders(translations) {
  const placeholders = listEntries(translations).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key.replace(PLURAL_SUFFIX, '')}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

test('Burmese and English have the same keys', () => {
  expect(listKeys(my)).toEqual(listKeys(en));
});

test('Burmese and English have the same placeholders', () => {
  expect(listPlaceholders(my)).toEqual(listPlaceholders(en));
});

test('no Burmese key has a plural suffix, which Hermes cannot resolve', () => {
  expect(listEntries(my).filter(([key]) => PLURAL_SUFFIX.test(key))).toEqual([]);
});

test('Burmese text uses no symbol that Noto Sans Myanmar lacks', () => {
  expect(listEntries(my).filter(([, text]) => /[≤≥≈→½✓]/.test(text))).toEqual([]);
});

test('a value that looks like a placeholder is inserted as typed', () => {
  const i18n = createI18n('en');

  expect(i18n.t('auth.disclaimer.acceptedOn', { date: '<b>$t(common.save) {{x}}' })).toBe(
    'Accepted on <b>$t(common.save) {{x}}',
  );
});

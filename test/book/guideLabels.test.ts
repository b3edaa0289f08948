import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as en from '@/i18n/en';
import * as my from '@/i18n/my';

const GUIDE_DIRECTORY = path.join(__dirname, '../../server/seed/guide');

function listLabels(translations) {
  return Object.values(translations).flatMap((value) =>
    typeof value === 'string' ? [value] : listLabels(value),
  );
}

function listBoldPhrases(language) {
  const directory = path.join(GUIDE_DIRECTORY, language);
  return readdirSync(directory)
    .flatMap((name) => [
      ...readFileSync(path.join(directory, name), 'utf8').matchAll(/\*\*(.+?)\*\*/g),
    ])
    .map(([, phrase]) => phrase);
}

test.each([
  ['en', en],
  ['my', my],
])('every bold phrase of the %s guide is a label of the app', (language, translations) => {
  // The recipe editor's "%" chip is not translated.
  const labels = ['%', ...listLabels(translations)];

  expect(listBoldPhrases(language).filter((phrase) => !labels.includes(phrase))).toEqual([]);
});

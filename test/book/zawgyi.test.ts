import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { uni2zg } from 'rabbit-node';

import { convertZawgyi } from '@/lib/zawgyi';

const CHAPTER_DIRECTORY = join(__dirname, '../../server/seed/chapters');

const SENTENCES = readdirSync(CHAPTER_DIRECTORY)
  .filter((name) => name.endsWith('.md'))
  .flatMap((name) => readFileSync(join(CHAPTER_DIRECTORY, name), 'utf8').split(/[\n။]/));

test('no sentence or word of the book is taken for Zawgyi', () => {
  const texts = [...SENTENCES, ...SENTENCES.flatMap((sentence) => sentence.split(' '))];

  expect(texts.filter((text) => convertZawgyi(text) !== text)).toEqual([]);
});

test('98% of the sentences with 20 Burmese characters are recognized in Zawgyi', () => {
  const texts = SENTENCES.filter((text) => text.match(/[\u1000-\u109F]/g)?.length >= 20).map(
    (text) => uni2zg(text),
  );

  const convertedTexts = texts.filter((text) => convertZawgyi(text) !== text);

  expect(convertedTexts.length / texts.length).toBeGreaterThan(0.98);
});

import type { Chapter } from '@/api/types';
import { splitSections } from '@/lib/markdown';
import { createSearchKey, createSearchMatcher } from '@/lib/search';

const WORD_COUNT_BEFORE_MATCH = 4;
const WORD_COUNT_AFTER_MATCH = 10;

export interface SearchEntry {
  chapterId: string;
  blockKey: string;
  sectionTitle: string;
  text: string;
  searchKey: string;
}

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

export function indexChapter({ id, titleMy, bodyMy }: Chapter): SearchEntry[] {
  return splitSections(bodyMy).flatMap(({ title, blocks }) =>
    blocks.map(({ key, text }) => ({
      chapterId: id,
      blockKey: key,
      sectionTitle: title ?? titleMy,
      text,
      searchKey: createSearchKey(text),
    })),
  );
}

/** Matching headings come first; the rest stay in reading order. */
export function searchEntries(entries: readonly SearchEntry[], query: string): SearchEntry[] {
  if (createSearchKey(query) === '') return [];
  const matchesQuery = createSearchMatcher(query);
  const matches = entries.filter((entry) => matchesQuery(entry.searchKey));
  const isHeading = (entry: SearchEntry): boolean => entry.text === entry.sectionTitle;
  return [...matches.filter(isHeading), ...matches.filter((entry) => !isHeading(entry))];
}

/** Marks whole words, because a style change inside a Burmese syllable breaks its shaping. */
export function createExcerpt(text: string, query: string): Excerpt {
  const matchesQuery = createSearchMatcher(query);
  const words = text.split(/\s+/);
  const wordKeys = words.map(createSearchKey);
  const containsMatch = (from: number, to: number): boolean =>
    matchesQuery(wordKeys.slice(from, to).join(''));

  const end = words.findIndex((_, index) => containsMatch(0, index + 1)) + 1;
  let start = Math.max(0, end - 1);
  while (start > 0 && !containsMatch(start, end)) start -= 1;

  const firstIndex = Math.max(0, start - WORD_COUNT_BEFORE_MATCH);
  const lastIndex = end + WORD_COUNT_AFTER_MATCH;
  const before = words.slice(firstIndex, start).map((word) => `${word} `);
  const after = words.slice(end, lastIndex).map((word) => ` ${word}`);
  return {
    before: (firstIndex > 0 ? '… ' : '') + before.join(''),
    match: words.slice(start, end).join(' '),
    after: after.join('') + (lastIndex < words.length ? ' …' : ''),
  };
}

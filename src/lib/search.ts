import { zg2uni } from 'rabbit-node';

import { removeInvisibleCharacters } from './text';

/** Sequences that render alike, each with the spelling that the search key uses. */
const EQUIVALENT_SEQUENCES: readonly (readonly [RegExp, string])[] = [
  [/\u1036\u102F/g, '\u102F\u1036'],
  [/\u102F\u102D/g, '\u102D\u102F'],
  [/\u1005\u103B/g, '\u1008'],
  [/\u1040/g, '\u101D'],
];

/** Stored `custom:` ingredient keys contain this key, so a change needs a data migration. */
export function createSearchKey(text: string): string {
  const compact = removeInvisibleCharacters(text).replace(/\s/g, '').toLowerCase().normalize('NFC');
  return EQUIVALENT_SEQUENCES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    compact,
  );
}

/** Builds one key for several texts. No query matches across two of them. */
export function joinSearchKeys(texts: readonly string[]): string {
  return texts.map(createSearchKey).join('\n');
}

/**
 * Returns a substring test for search keys. It tries `query` as Unicode and as Zawgyi, because
 * detectors misjudge short words. An empty `query` matches every key.
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const unicodeKey = createSearchKey(query);
  const zawgyiKey = createSearchKey(zg2uni(query));
  return (searchKey) =>
    searchKey.includes(unicodeKey) || (zawgyiKey !== '' && searchKey.includes(zawgyiKey));
}

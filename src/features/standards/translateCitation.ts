import type { TFunction } from 'i18next';

/** The English phrases of the seed's citations, by their key in `standards.citation`. */
const PHRASE_PATTERNS = [
  ['issued', /\bissued (\d{4}-\d\d-\d\d)/g],
  ['effective', /\beffective (\d{4}-\d\d-\d\d)/g],
  ['table', /\bTable ([A-Z]\.\d+)/g],
  ['pdfPage', /\bPDF page (\d+)/g],
  ['undatedCopy', /\bundated copy/g],
  ['propionateAmendment', /\bpropionate bread rows as amended by (\d+\/\d+)/g],
] as const;

/** Translates the known phrases of an entry's `source` or `sourceVersion`, and keeps the rest. */
export function translateCitation(citation: string, t: TFunction): string {
  return PHRASE_PATTERNS.reduce(
    (text, [key, pattern]) =>
      text.replace(pattern, (_match, value: string) => t(`standards.citation.${key}`, { value })),
    citation,
  );
}

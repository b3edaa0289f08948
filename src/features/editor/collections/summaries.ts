import type { Language } from '@/lib/preferences';

import type { RecordSummary } from './types';

/** Puts the display language's text first, and the other language's below it. */
export function summarizeBilingual(
  burmeseText: string,
  englishText: string,
  language: Language,
): RecordSummary {
  return language === 'my'
    ? { title: burmeseText, subtitle: englishText }
    : { title: englishText, subtitle: burmeseText };
}

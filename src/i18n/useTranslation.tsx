import type { i18n, TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';

import type { Language } from '@/lib/preferences';

interface Translation {
  t: TFunction;
}

const TranslationContext = createContext<Translation | null>(null);

interface TranslationProviderProps {
  i18n: i18n;
  language: Language;
  children: ReactNode;
}

/** Shares one `t` per language, so that no component needs a subscription of its own. */
export function TranslationProvider({
  i18n,
  language,
  children,
}: TranslationProviderProps): ReactNode {
  const translation = useMemo(() => ({ t: i18n.getFixedT(language) }), [i18n, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('useTranslation was called outside TranslationProvider.');
  return translation;
}

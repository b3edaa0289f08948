import { useGuidePages, type ReferenceList } from '@/hooks/useReferenceData';
import { useSettings } from '@/runtime/hooks';

export interface LocalizedGuidePage {
  id: string;
  title: string;
  body: string;
}

export function useLocalizedGuide(): ReferenceList<LocalizedGuidePage> {
  const { language } = useSettings();
  const guide = useGuidePages();
  const list = guide.list.map(({ id, titleMy, bodyMy, titleEn, bodyEn }) =>
    language === 'my' ? { id, title: titleMy, body: bodyMy } : { id, title: titleEn, body: bodyEn },
  );
  return { ...guide, list };
}

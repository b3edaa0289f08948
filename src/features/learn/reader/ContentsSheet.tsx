import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import type { MarkdownSection } from '@/lib/markdown';
import { getSectionSlug } from '@/lib/readingAnchor';
import { useUserRuntime } from '@/runtime/hooks';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

interface ContentsSheetProps {
  chapterId: string;
  sections: MarkdownSection[];
  onSelect: (section: MarkdownSection) => void;
  onClose: () => void;
}

export function ContentsSheet({
  chapterId,
  sections,
  onSelect,
  onClose,
}: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentSlug = useStore(useUserRuntime().reading.state, (state) =>
    getSectionSlug(state.positionsById[chapterId]?.anchor.blockKey ?? ''),
  );
  const currentSection = sections.find(({ slug }) => slug === currentSlug) ?? sections[0];

  return (
    <Sheet visible title={t('learn.reader.contents')} onClose={onClose}>
      <ListGroup>
        {sections.map((section) => (
          <ListRow
            key={section.slug}
            title={section.title ?? t('learn.reader.introduction')}
            trailing={
              section === currentSection ? (
                <Icon icon={Bookmark} tone="primary" label={t('learn.reader.currentSection')} />
              ) : null
            }
            onPress={() => {
              onClose();
              onSelect(section);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import type { Answer } from '@/api/questions';
import { openBookSection } from '@/features/learn/openBookSection';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function RelatedSections({ title, answer }: { title: string; answer: Answer }): ReactNode {
  if (answer.relatedSections.length === 0) return null;
  return (
    <ListGroup title={title}>
      {answer.relatedSections.map(({ chapterId, sectionId, title: sectionTitle }, index) => (
        <ListRow
          key={index}
          icon={BookOpen}
          title={sectionTitle}
          onPress={() => openBookSection(chapterId, sectionId)}
        />
      ))}
    </ListGroup>
  );
}

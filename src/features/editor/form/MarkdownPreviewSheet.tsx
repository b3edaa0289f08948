import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { splitSections } from '@/lib/markdown';
import { resolveServerImage } from '@/lib/markdownLinks';
import { useServices } from '@/runtime/hooks';
import { List } from '@/ui/List';
import { Markdown } from '@/ui/markdown/Markdown';
import { Sheet } from '@/ui/Sheet';

interface MarkdownPreviewSheetProps {
  source: string;
  hasImages?: boolean;
  onClose: () => void;
}

export function MarkdownPreviewSheet({
  source,
  hasImages,
  onClose,
}: MarkdownPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  const resolveImage = (path: string) =>
    hasImages ? resolveServerImage(apiBaseUrl, path) : undefined;

  return (
    <Sheet visible height="full" body="list" title={t('editor.markdown.preview')} onClose={onClose}>
      <List
        data={splitSections(source).flatMap((section) => section.blocks)}
        keyExtractor={(block) => block.key}
        renderItem={({ item }) => <Markdown source={item.source} resolveImage={resolveImage} />}
      />
    </Sheet>
  );
}

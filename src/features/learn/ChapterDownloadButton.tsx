import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { BookChapter } from './useBook';
import { useDownloadActions } from './useDownloadActions';
import { useFormatBytes } from './useFormatBytes';

const APPEARANCES = {
  missing: { icon: Download, tone: 'secondary' },
  downloading: { icon: X, tone: 'primary' },
  outdated: { icon: RefreshCw, tone: 'primary' },
  current: { icon: CircleCheck, tone: 'success' },
} as const;

/** Downloads, cancels, updates or removes, according to the chapter's state. */
export function ChapterDownloadButton({ chapter }: { chapter: BookChapter }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatBytes = useFormatBytes();
  const actions = useDownloadActions();
  const { id, title } = chapter;
  const progress = useStore(
    useUserRuntime().chapterDownloads.state,
    (state) => state.progressById[id],
  );
  const status = progress === undefined ? chapter.downloadStatus : 'downloading';
  const size = formatBytes(chapter.downloadBytes);
  const { icon, tone } = APPEARANCES[status];
  const caption = {
    missing: size,
    downloading: `${formatNumber((progress ?? 0) * 100, 0)}%`,
    outdated: t('learn.downloads.newVersion'),
    current: null,
  }[status];

  function handlePress(): void {
    if (status === 'downloading') actions.cancelDownloads([id]);
    else if (status === 'current')
      actions.removeChapters([id], t('learn.downloads.removeTitle', { title }));
    else actions.downloadChapters([id]);
  }

  return (
    <Touchable
      aria-label={t(`learn.downloads.action.${status}`, { title, size })}
      onPress={handlePress}
      style={styles.button}
    >
      <Icon icon={icon} tone={tone} size={caption ? 'medium' : 'large'} />
      {caption && (
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE + spacing.lg,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

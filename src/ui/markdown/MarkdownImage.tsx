import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { use, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import type { ImageSource } from '@/lib/markdownLinks';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from '../createStyles';
import { Icon } from '../Icon';
import { ImageViewer } from '../ImageViewer';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';
import { MarkdownContext } from './MarkdownContext';
import { MarkdownText } from './MarkdownText';

const DEFAULT_ASPECT_RATIO = 4 / 3;

export function MarkdownImage({ path, caption }: { path: string; caption: string }): ReactNode {
  const source = use(MarkdownContext).resolveImage?.(path);
  if (!source) return <MarkdownText variant="caption">{caption}</MarkdownText>;
  return <Figure key={source.uri} source={source} caption={caption} />;
}

function Figure({ source, caption }: { source: ImageSource; caption: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [loadedSize, setLoadedSize] = useState<{ width: number; height: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { width, height } = source.width ? source : (loadedSize ?? source);
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;

  return (
    <>
      <Touchable
        aria-label={hasFailed ? undefined : t('markdown.enlargeImage', { caption })}
        onPress={() => (hasFailed ? setHasFailed(false) : setIsEnlarged(true))}
        style={styles.figure}
      >
        <Stack align="center" justify="center" gap="sm" style={[styles.frame, { aspectRatio }]}>
          {!hasFailed && !loadedSize && <ActivityIndicator color={colors.textSecondary} />}
          {hasFailed ? (
            <>
              <Icon icon={ImageOff} size="large" tone="secondary" />
              <Text variant="note" tone="secondary" align="center">
                {t('markdown.imageFailed')}
              </Text>
            </>
          ) : (
            <Image
              testID="markdown-image"
              source={{ uri: source.uri }}
              alt={caption}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
              onLoad={(event) => setLoadedSize(event.source)}
              onError={() => setHasFailed(true)}
            />
          )}
        </Stack>
        <Row>
          <MarkdownText variant="caption" style={styles.caption}>
            {caption}
          </MarkdownText>
          <Icon icon={ZoomIn} tone="secondary" />
        </Row>
      </Touchable>
      {isEnlarged && (
        <ImageViewer
          uri={source.uri}
          aspectRatio={aspectRatio}
          caption={caption}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  figure: { gap: spacing.xs },
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radii.button,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  caption: { flex: 1 },
}));

import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { OUTLINE_WIDTH, radii } from '@/theme';
import { createStyles } from '@/ui/createStyles';
import { ImageViewer } from '@/ui/ImageViewer';
import { Touchable } from '@/ui/Touchable';

export const PHOTO_FRAME_HEIGHT = 180;

/** A cropped view of a JPEG, which opens in full on a press. */
export function PhotoFrame({ base64 }: { base64: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const uri = `data:image/jpeg;base64,${base64}`;

  return (
    <>
      <Touchable
        aria-label={t('questions.photo.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <Image
          testID="question-photo"
          source={{ uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      {isEnlarged && (
        <ImageViewer
          uri={uri}
          aspectRatio={aspectRatio}
          caption={t('questions.photo.label')}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: PHOTO_FRAME_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.button,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
}));

import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { GUTTER } from '@/theme';

import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const MAX_SCALE = 4;
const ZOOM_STEP = 2;

interface ImageViewerProps {
  uri: string;
  aspectRatio: number;
  caption: string;
  onClose: () => void;
}

/** Covers the screen with one image, which zooms by pinch, double tap or button. */
export function ImageViewer({ uri, aspectRatio, caption, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, screen.height * aspectRatio);
  const height = width / aspectRatio;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function zoomTo(targetScale: number): void {
    'worklet';
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE)));
  }

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const maxX = (width * (scale.get() - 1)) / 2;
    const maxY = (height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => zoomTo(scale.get() > 1 ? 1 : ZOOM_STEP)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="md" style={styles.bar}>
          <Text flex variant="note" numberOfLines={3}>
            {caption}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[{ width, height }, zoomStyle]}>
              <Image
                testID="enlarged-image"
                source={{ uri }}
                alt={caption}
                // A question's photo must not outlive a sign-out in the disk cache.
                cachePolicy="none"
                allowDownscaling={false}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row gap="md" justify="center" style={styles.bar}>
          <IconButton
            icon={ZoomOut}
            size="large"
            label={t('markdown.zoomOut')}
            onPress={() => zoomTo(scale.get() / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            size="large"
            label={t('markdown.zoomIn')}
            onPress={() => zoomTo(scale.get() * ZOOM_STEP)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  bar: { padding: GUTTER },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));

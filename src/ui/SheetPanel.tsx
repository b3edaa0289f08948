import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, GUTTER, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { FittedSheetBody } from './FittedSheetBody';
import { PageBody, type PageBodyProps } from './PageBody';
import { SheetHeader } from './SheetHeader';
import { SheetSurface } from './SheetSurface';
import { Stack } from './Stack';
import { useConfirmDiscard } from './useConfirm';

/** The screen's header stays visible above a sheet, except in a short window. */
const SCREEN_HEADER_HEIGHT = 76;
const SHORT_WINDOW_HEIGHT = 740;
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };

export interface SheetPanelProps extends Omit<PageBodyProps, 'fab'> {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a drag and Android's back button. */
  onClose: () => void;
  /** Asks before calling `onClose`. */
  isDirty?: boolean;
  /** `content` fits the children. Use `full` for a long form; a list body is always full. */
  height?: 'content' | 'full';
  /** Content of a full sheet that does not scroll, such as a search field. */
  toolbar?: ReactNode;
  testID?: string;
}

interface HostedSheetProps extends SheetPanelProps {
  id: string;
  isOpen: boolean;
  isTop: boolean;
  onExited: (id: string) => void;
}

export function SheetPanel({
  id,
  isOpen,
  isTop,
  onExited,
  title,
  subtitle,
  onClose,
  isDirty,
  height = 'content',
  toolbar,
  testID,
  ...bodyProps
}: HostedSheetProps): ReactNode {
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const [hasEntered, setHasEntered] = useState(false);
  const markEntered = useCallback(() => setHasEntered(true), []);
  const { height: windowHeight } = useWindowDimensions();
  const topInset =
    useSafeAreaInsets().top +
    (windowHeight < SHORT_WINDOW_HEIGHT ? spacing.sm : SCREEN_HEADER_HEIGHT);
  const isFull = height === 'full' || bodyProps.body === 'list';

  async function requestClose(): Promise<void> {
    Keyboard.dismiss();
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    void requestClose();
    return true;
  });

  useEffect(() => {
    if (!isTop) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isTop]);

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => onExited(id), durationsMs.fade);
    return () => clearTimeout(timer);
  }, [id, isOpen, onExited]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTop}
      testID={testID}
      onAccessibilityEscape={requestClose}
      style={[styles.overlay, { paddingTop: topInset, pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View
        style={[
          styles.backdrop,
          {
            animationName: isOpen ? FADE_IN : FADE_OUT,
            animationDuration: durationsMs.fade,
            animationFillMode: 'forwards',
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Animated.View>
      <SheetSurface
        isOpen={isOpen}
        isFull={isFull}
        header={<SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />}
        onEntered={markEntered}
        onDragClose={requestClose}
      >
        {isFull ? (
          <>
            {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
            <PageBody {...bodyProps} isMoving={!hasEntered} />
          </>
        ) : (
          <FittedSheetBody {...bodyProps} />
        )}
      </SheetSurface>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
}));

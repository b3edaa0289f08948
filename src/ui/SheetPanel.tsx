import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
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

import { durationsMs, GUTTER, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { FittedSheetBody } from './FittedSheetBody';
import { PageBody, type PageBodyProps } from './PageBody';
import { SheetHeader, SheetHeaderContext } from './SheetHeader';
import { Stack } from './Stack';
import { useConfirmDiscard } from './useConfirm';

/** The screen's header stays visible above a sheet, except in a short window. */
const SCREEN_HEADER_HEIGHT = 76;
const SHORT_WINDOW_HEIGHT = 740;
const FULL_SNAP_POINTS = ['100%'];
const SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };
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
  const sheetRef = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [hasEntered, setHasEntered] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const topInset =
    useSafeAreaInsets().top +
    (windowHeight < SHORT_WINDOW_HEIGHT ? spacing.sm : SCREEN_HEADER_HEIGHT);
  const isFull = height === 'full' || bodyProps.body === 'list';

  async function requestClose(): Promise<void> {
    Keyboard.dismiss();
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function handleDragClose(): void {
    if (!isOpen) return;
    // The sheet returns unless its owner hides it, so a refused close leaves no bare backdrop.
    sheetRef.current?.snapToIndex(0);
    void requestClose();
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
    sheetRef.current?.forceClose({ duration: durationsMs.fade });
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
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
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
      <SheetHeaderContext
        value={{
          title,
          subtitle,
          onClose: requestClose,
          onLayout: (event) => setHeaderHeight(event.nativeEvent.layout.height),
        }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={topInset}
          snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFull}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animationConfigs={SPRING}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          onChange={() => setHasEntered(true)}
          onClose={handleDragClose}
        >
          {isFull ? (
            <View style={styles.fill}>
              {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
              <PageBody {...bodyProps} isMoving={!hasEntered} />
            </View>
          ) : (
            <FittedSheetBody {...bodyProps} maxHeight={windowHeight - topInset - headerHeight} />
          )}
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

function SheetBackground(): ReactNode {
  const styles = useStyles();
  return <View style={styles.background} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -OUTLINE_WIDTH,
    right: -OUTLINE_WIDTH,
    backgroundColor: colors.background,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
}));

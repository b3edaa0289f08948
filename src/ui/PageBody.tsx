import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/theme';

import { FAB_CLEARANCE } from './Fab';
import { Footer } from './Footer';
import { TAB_BAR_MIN_HEIGHT } from './TabBar';
import { useKeyboardHeight } from './useKeyboardHeight';

export const PAGE_CONTENT_STYLE = {
  flexGrow: 1,
  gap: spacing.md,
  paddingTop: spacing.xs,
  paddingHorizontal: GUTTER,
  paddingBottom: spacing.xl,
};

export interface PageBodyProps {
  /**
   * `scroll` scrolls the children inside the gutter and keeps the focused field visible.
   * `list` gives the children the whole area with no gutter; they hold a List or scroll themselves.
   */
  body?: 'scroll' | 'list';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  children?: ReactNode;
}

interface PagePosition {
  isAboveTabBar?: boolean;
  /** While a sheet slides in, a focused field is measured off screen and must not cause a scroll. */
  isMoving?: boolean;
}

/** The keyboard-aware area below the header of a Screen or a full-height Sheet. */
export function PageBody({
  body = 'scroll',
  footer,
  fab,
  isAboveTabBar = false,
  isMoving = false,
  children,
}: PageBodyProps & PagePosition): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || isAboveTabBar ? 0 : insets.bottom;
  const heightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;

  return (
    <>
      <View style={[styles.fill, { marginBottom: bottomInset }]}>
        {body === 'scroll' ? (
          <KeyboardAwareScrollView
            enabled={!isMoving}
            bottomOffset={heightAboveKeyboard + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[PAGE_CONTENT_STYLE, fab ? styles.fabClearance : null]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ListArea bottomOffset={insets.bottom + (isAboveTabBar ? TAB_BAR_MIN_HEIGHT : 0)}>
            {children}
          </ListArea>
        )}
        {fab ? <View style={styles.fab}>{fab}</View> : null}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** Shrinks by the part of the keyboard that is taller than `bottomOffset`. */
function ListArea({
  bottomOffset,
  children,
}: {
  bottomOffset: number;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = Math.max(0, useKeyboardHeight() - bottomOffset);
  return <View style={[styles.fill, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fabClearance: { paddingBottom: FAB_CLEARANCE },
  fab: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});

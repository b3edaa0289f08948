import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/theme';

import { FAB_CLEARANCE } from './Fab';
import { Footer } from './Footer';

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

/** The keyboard-aware area below the header of a Screen or a full-height Sheet. */
export function PageBody({
  body = 'scroll',
  footer,
  fab,
  isAboveTabBar = false,
  children,
}: PageBodyProps & { isAboveTabBar?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || isAboveTabBar ? 0 : insets.bottom;
  const heightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;

  return (
    <>
      <View style={[styles.fill, { marginBottom: bottomInset }]}>
        {body === 'scroll' ? (
          <KeyboardAwareScrollView
            bottomOffset={heightAboveKeyboard + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, fab ? styles.fabClearance : null]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            keyboardVerticalOffset={heightAboveKeyboard}
            style={styles.fill}
          >
            {children}
          </KeyboardAvoidingView>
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xl,
  },
  fabClearance: { paddingBottom: FAB_CLEARANCE },
  fab: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});

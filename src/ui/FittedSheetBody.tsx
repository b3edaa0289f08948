import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { PAGE_CONTENT_STYLE, type PageBodyProps } from './PageBody';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Grows by the keyboard's height, which lifts the content and the footer above it. */
export function FittedSheetBody({ footer, children }: PageBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerInset = footer ? insets.bottom : 0;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) - footerInset;

  return (
    <View style={{ flexShrink: 1, paddingBottom }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      >
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { GUTTER, spacing } from '@/theme';

import { Divider } from './Divider';
import { FAB_CLEARANCE } from './Fab';
import { useIsIdleSince } from './useIsIdleSince';

interface ListProps<Item> extends FlashListProps<Item> {
  /** `gap` separates cards; `divider` separates rows. */
  separator?: 'gap' | 'divider' | 'none';
  /** Lets the last item scroll clear of the screen's Fab. */
  hasFab?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** How far beyond the viewport rows stay mounted, in points. */
const DRAW_DISTANCE = 250;

const SEPARATORS = { gap: Gap, divider: Divider, none: undefined };

/**
 * A virtualised list inside the gutter, for a Screen or Sheet with `body="list"`. Do not derive
 * `data` from a deferred value: FlashList throws if a row is laid out during an interrupted render
 * that shortens it.
 */
export function List<Item>({
  separator = 'gap',
  hasFab,
  ...listProps
}: ListProps<Item>): ReactNode {
  // New data fills the viewport first; the rows beyond it follow after that frame.
  const isIdle = useIsIdleSince(listProps.data);

  return (
    <FlashList
      drawDistance={isIdle ? DRAW_DISTANCE : 0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible item, which hides an item inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={SEPARATORS[separator]}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingHorizontal: GUTTER,
        paddingBottom: hasFab ? FAB_CLEARANCE : spacing.xl,
      }}
      {...listProps}
    />
  );
}

function Gap(): ReactNode {
  return <View style={{ height: spacing.md }} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { getBottomPanelStyle } from './bottomPanelStyle';
import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_WIDTH = 50;
const INDICATOR_HEIGHT = 32;
const BADGE_SIZE = 24;

/** Excludes the bottom safe area. */
export const TAB_BAR_MIN_HEIGHT = 70;

export interface Tab<Key> {
  key: Key;
  label: string;
  icon: IconComponent;
  /** A count on the icon. Screen readers announce `description` after the label. */
  badge?: { text: string; description: string };
}

interface TabBarProps<Key> {
  tabs: readonly Tab<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const activeIndex = tabs.findIndex((tab) => tab.key === activeKey);

  return (
    <View style={styles.background}>
      <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={[
              styles.indicatorSlot,
              {
                width: `${100 / tabs.length}%`,
                transform: [{ translateX: `${100 * activeIndex}%` }],
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : durationsMs.fade,
                transitionTimingFunction: 'ease-out',
              },
            ]}
          >
            <View style={styles.indicator} />
          </Animated.View>
          {tabs.map(({ key, label, icon, badge }) => (
            <Touchable
              key={key}
              role="tab"
              aria-label={badge ? `${label}, ${badge.description}` : label}
              aria-selected={key === activeKey}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon icon={icon} tone={key === activeKey ? 'onFill' : 'tabIdle'} />
                {badge && (
                  <View style={styles.badge}>
                    <Text
                      variant="captionStrong"
                      tone="onFill"
                      numberOfLines={1}
                      maxFontSizeMultiplier={1}
                    >
                      {badge.text}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="captionStrong"
                tone={key === activeKey ? 'tabActive' : 'tabIdle'}
                align="center"
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.background, overflow: 'hidden' },
  bar: {
    // The outline sets the dark theme's bar off from the cards.
    ...getBottomPanelStyle(colors, radii.result),
    minHeight: TAB_BAR_MIN_HEIGHT,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.tabBar,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  icon: {
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.tabBar,
  },
  indicatorSlot: { position: 'absolute', top: 0, left: 0, alignItems: 'center' },
  indicator: {
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
}));

import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '@/theme';

import { Chip, type ChipProps } from './Chip';
import { Field, type FieldProps } from './Field';
import type { IconComponent } from './Icon';
import { Row } from './Row';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /**
   * `scroll` extends through the gutter to the screen's edges; `segmented` has equal widths; `grid`
   * wraps into full rows of two or three.
   */
  layout?: 'scroll' | 'segmented' | 'wrap' | 'grid';
  variant?: ChipProps['variant'];
  accessibilityLabel?: string;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  layout = 'scroll',
  variant,
  accessibilityLabel,
  ...fieldProps
}: ChipGroupProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const columnCount = options.length % 3 === 0 ? 3 : 2;

  function scrollChipIntoView({ nativeEvent: { layout: chip } }: LayoutChangeEvent): void {
    const overflow = chip.x + chip.width + 2 * GUTTER - windowWidth;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel ?? fieldProps.label}
      align="stretch"
      wrap={layout === 'wrap' || layout === 'grid'}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          variant={variant}
          selected={option.value === value}
          flex={layout === 'segmented'}
          columnCount={layout === 'grid' ? columnCount : undefined}
          onLayout={option.value === value ? scrollChipIntoView : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  return (
    <Field {...fieldProps}>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  scrollContent: { paddingHorizontal: GUTTER },
});

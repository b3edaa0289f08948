import type { ReactNode } from 'react';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { getMyanmarLineHeight } from './typography';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** The share of a row's free width; `true` is 1. */
  flex?: boolean | number;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  flex,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactNode {
  const message = error || hint;
  return (
    <Stack gap="xxs" flex={flex}>
      {label ? (
        <Text
          variant="label"
          tone="secondary"
          style={{ lineHeight: getMyanmarLineHeight('label') }}
        >
          {label}
        </Text>
      ) : null}
      {children}
      {message || counter ? (
        <Row align="flex-start" justify="flex-end">
          {message ? (
            <Text
              flex
              variant={error ? 'captionStrong' : 'caption'}
              tone={error ? 'danger' : 'secondary'}
              role={error ? 'alert' : undefined}
              aria-live="polite"
            >
              {message}
            </Text>
          ) : null}
          {counter ? (
            <Text variant="numberSmall" tone="secondary">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Stack>
  );
}

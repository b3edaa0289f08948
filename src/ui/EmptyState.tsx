import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Mascot, type MascotExpression } from './Mascot';
import { Stack } from './Stack';
import { Text } from './Text';

/** Below this height, in points of text, a full-size mascot would push the action off the screen. */
const SHORT_WINDOW_HEIGHT = 640;
const MASCOT_SIZES = { hero: 144, plain: 104, short: 72 };

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** `hero` is the saturated card for a first use; `plain` suits no results and errors. */
  variant?: 'hero' | 'plain';
  expression?: MascotExpression;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  testID?: string;
}

export function EmptyState({
  title,
  message,
  variant = 'plain',
  expression = variant === 'hero' ? 'welcome' : 'thinking',
  action,
  secondaryAction,
  testID,
}: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_WINDOW_HEIGHT;
  const isHero = variant === 'hero';
  const content = (
    <>
      <Stack align="center" gap="sm">
        <Mascot expression={expression} size={MASCOT_SIZES[isShort ? 'short' : variant]} />
        <Text role="heading" variant={isHero && !isShort ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} variant={isHero ? 'ink' : 'secondary'} />}
      {secondaryAction && <Button {...secondaryAction} variant={isHero ? 'secondary' : 'ghost'} />}
    </>
  );

  return isHero ? (
    <Card fill="accent" gap="md" padding="lg" testID={testID}>
      {content}
    </Card>
  ) : (
    <Stack padding={isShort ? 'sm' : 'xl'} testID={testID}>
      {content}
    </Stack>
  );
}

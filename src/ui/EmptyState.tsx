import type { ReactNode } from 'react';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Mascot, type MascotExpression } from './Mascot';
import { Stack } from './Stack';
import { Text } from './Text';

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
  const isHero = variant === 'hero';
  const content = (
    <>
      <Stack align="center" gap="sm">
        <Mascot expression={expression} size={isHero ? 144 : 104} />
        <Text role="heading" variant={isHero ? 'title' : 'heading'} align="center">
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
    <Stack padding="xl" testID={testID}>
      {content}
    </Stack>
  );
}

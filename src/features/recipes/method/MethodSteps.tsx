import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { parseMethodSteps } from '@/lib/method';
import { radii } from '@/theme';
import { Card } from '@/ui/Card';
import { createStyles } from '@/ui/createStyles';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface MethodStepsProps {
  method: string;
  /** A label above the card. */
  title?: string;
}

export function MethodSteps({ method, title }: MethodStepsProps): ReactNode {
  const { formatDigits } = useFormatter();
  const styles = useStyles();

  return (
    <Field label={title}>
      <Card gap="md" testID="method-steps">
        {parseMethodSteps(method).map(({ number, text }, index) => (
          <Row key={index} align="flex-start" gap="md">
            {number !== undefined && (
              <View style={styles.number}>
                <Text variant="numberSmall">{formatDigits(number)}</Text>
              </View>
            )}
            <Text flex>{text}</Text>
          </Row>
        ))}
      </Card>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { GUTTER, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface ScreenProps extends PageBodyProps {
  /** `stack` has a back button; `tab` has a large title and sits above the tab bar. */
  header?: 'stack' | 'tab' | 'none';
  title?: string;
  /** A line above the title. */
  eyebrow?: ReactNode;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Content between the header and the body that does not scroll, such as a search field. */
  toolbar?: ReactNode;
  testID?: string;
}

export function Screen({
  header = 'stack',
  title,
  eyebrow,
  actions,
  toolbar,
  testID,
  ...bodyProps
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isTab = header === 'tab';

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header !== 'none' && (
        <Row gap="md" style={styles.header}>
          {!isTab && (
            <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />
          )}
          <Stack flex gap="none">
            {typeof eyebrow === 'string' ? (
              <Text variant="label" tone="secondary">
                {eyebrow}
              </Text>
            ) : (
              eyebrow
            )}
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Stack>
          {actions}
        </Row>
      )}
      {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
      <PageBody {...bodyProps} isAboveTabBar={isTab} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.sm },
  toolbar: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));

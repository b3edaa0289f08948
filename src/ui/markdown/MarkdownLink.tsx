import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { classifyLink } from '@/lib/markdownLinks';

import { useTheme } from '../ThemeProvider';
import { useToast } from '../useToast';

export function MarkdownLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const kind = classifyLink(href);
  if (kind === 'blocked') return children;

  function openLink(): void {
    if (kind === 'in_app') router.push(href);
    else
      openURL(href).catch(() => showToast({ message: t('markdown.linkFailed'), tone: 'danger' }));
  }

  return (
    <NativeText
      role="link"
      onPress={openLink}
      style={{ color: colors.primaryText, textDecorationLine: 'underline' }}
    >
      {children}
    </NativeText>
  );
}

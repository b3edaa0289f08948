import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { GUTTER, OUTLINE_WIDTH, radii } from '@/theme';

import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useRequiredContext } from './useRequiredContext';
import { ToastContext } from './useToast';

const FAB_SIZE = 60;

/** The bottom padding that lets scrolling content clear a Fab. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * GUTTER;

interface FabProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** The floating action button; pass it to Screen's `fab`. */
export function Fab({ label, onPress }: FabProps): ReactNode {
  const styles = useStyles();
  useFocusEffect(useRequiredContext(ToastContext).registerFab);

  return (
    <Touchable raised aria-label={label} onPress={onPress} style={styles.fab}>
      <Icon icon={Plus} size="large" tone="onFill" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fab: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
}));

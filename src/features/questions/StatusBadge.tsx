import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { QuestionScope, QuestionStatus } from '@/api/questions';
import { useTranslation } from '@/i18n/useTranslation';
import { Badge } from '@/ui/Badge';

export const STATUS_STYLES = {
  submitted: { icon: Send, tone: 'neutral', stripe: 'accent' },
  drafting: { icon: Sparkles, tone: 'info', stripe: 'accent' },
  in_review: { icon: Hourglass, tone: 'info', stripe: 'info' },
  answered: { icon: CircleCheck, tone: 'success', stripe: 'success' },
  rejected: { icon: CircleX, tone: 'warning', stripe: 'fieldBorder' },
} as const satisfies Record<QuestionStatus, object>;

interface StatusBadgeProps {
  status: QuestionStatus;
  scope: QuestionScope;
}

export function StatusBadge({ status, scope }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[status];
  return <Badge label={t(`${scope}.status.${status}`)} icon={icon} tone={tone} />;
}

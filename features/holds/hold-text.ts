import type { BadgeProps } from '@/components/ui/badge';
import type { HoldResponse } from '@/lib/api-types.generated';
import { formatOrdinal } from '@/utils/text';

export function getHoldBadge({ status, queuePosition }: HoldResponse): BadgeProps {
  if (status === 'ready') return { label: 'Ready', tone: 'success' };
  return {
    label: queuePosition === null ? 'Waiting' : `${formatOrdinal(queuePosition)} in line`,
    tone: 'info',
  };
}

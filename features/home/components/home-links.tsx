import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useConfig } from '@/hooks/use-config';
import { useHolds } from '@/hooks/use-holds';
import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';
import { formatDateWithWeekday } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The holds that are ready for pickup, and the e-learning link if the library has one. */
export function HomeLinks({ onOpenHolds }: { onOpenHolds: () => void }): ReactElement | null {
  const { browser } = useRuntime().services;
  const eLearningUrl = useConfig().data?.eLearningUrl;
  const readyHolds = useHolds().data?.filter((hold) => hold.status === 'ready') ?? [];

  if (readyHolds.length === 0 && !eLearningUrl) return null;

  function openELearning(url: string): void {
    browser.open(url).catch(() => showToast({ type: 'error', title: "Couldn't open e-learning" }));
  }

  return (
    <RowGroup>
      {readyHolds.map(({ id, itemTitle, pickupBy }) => (
        <ListRow
          key={id}
          icon="bag-check"
          tone="success"
          title="Ready for pickup"
          subtitle={joinDetails(itemTitle, pickupBy && `by ${formatDateWithWeekday(pickupBy)}`)}
          onPress={onOpenHolds}
        />
      ))}
      {eLearningUrl && (
        <ListRow
          role="link"
          icon="school"
          tone="info"
          title="E-learning"
          subtitle="Public-service exam preparation"
          onPress={() => openELearning(eLearningUrl)}
        />
      )}
    </RowGroup>
  );
}

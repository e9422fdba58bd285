import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { DevControls } from '@/dev/dev-controls';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { formatRelativeDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface NoticeSectionProps {
  controls: DevControls;
  onClose: () => void;
}

export function NoticeSection({ controls, onClose }: NoticeSectionProps): ReactElement {
  const { notifier, lifecycle } = controls.services;
  const { serverClock } = controls.runtime;
  const { pending, delivered } = useStore(notifier.store);
  const timeZone = useLibraryTimeZone();
  const formatPhoneTime = (time: number): string =>
    formatRelativeDateTime(time + serverClock.getOffsetMs(), serverClock.now(), timeZone);

  return (
    <>
      <SectionHeader title="Delivered notices" />
      <RowGroup>
        {delivered.length === 0 && <ListRow title="None yet" />}
        {[...delivered].reverse().map((notice) => (
          <ListRow
            key={`${notice.id}-${notice.deliveredAt}`}
            icon="notifications"
            tone={notice.isDismissed ? 'neutral' : 'primary'}
            title={notice.title}
            subtitle={joinDetails(formatPhoneTime(notice.deliveredAt), notice.body)}
            onPress={() => {
              onClose();
              lifecycle.setForeground(true);
              notifier.tap(notice);
            }}
          />
        ))}
      </RowGroup>
      <SectionHeader title="Scheduled notices" />
      <RowGroup>
        {pending.length === 0 && <ListRow title="None" />}
        {[...pending]
          .sort((first, second) => first.fireAt - second.fireAt)
          .map((notice) => (
            <ListRow
              key={notice.id}
              icon="alarm"
              tone="neutral"
              title={notice.title}
              subtitle={joinDetails(formatPhoneTime(notice.fireAt), notice.body)}
            />
          ))}
      </RowGroup>
    </>
  );
}

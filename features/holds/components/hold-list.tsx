import { useState, type ReactElement, type ReactNode } from 'react';

import { AccountList } from '@/components/account-list';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useConfig } from '@/hooks/use-config';
import { useHolds } from '@/hooks/use-holds';
import type { HoldResponse } from '@/lib/api-types.generated';

import { CancelHoldSheet } from './cancel-hold-sheet';
import { HoldCard } from './hold-card';

const EMPTY_CONTENT = {
  icon: 'bookmark',
  title: 'No holds',
  message: 'When every copy of a book is out, place a hold to join the line for it.',
} as const;

export function HoldList({ notice }: { notice: ReactNode }): ReactElement {
  const maxActiveHolds = useConfig().data?.maxActiveHolds;
  // Separate from the visibility, so that the sheet keeps its content while it closes.
  const [selectedHold, setSelectedHold] = useState<HoldResponse | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openCancelSheet(hold: HoldResponse): void {
    setSelectedHold(hold);
    setIsSheetVisible(true);
  }

  function renderSection(title: string, holds: HoldResponse[]): ReactNode {
    if (holds.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} />
        {holds.map((hold) => (
          <HoldCard key={hold.id} hold={hold} onCancelPress={openCancelSheet} />
        ))}
      </>
    );
  }

  function renderHolds(holds: HoldResponse[]): ReactNode {
    const readyHolds = holds.filter(({ status }) => status === 'ready');
    const waitingHolds = holds.filter(({ status }) => status === 'waiting');
    return (
      <>
        {renderSection('Ready for pickup', readyHolds)}
        {renderSection('Waiting', waitingHolds)}
        {maxActiveHolds !== undefined && (
          <Text variant="caption" color="secondaryText" isCentered>
            {`${holds.length} of ${maxActiveHolds} holds used`}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <AccountList name="holds" query={useHolds()} empty={EMPTY_CONTENT} notice={notice}>
        {renderHolds}
      </AccountList>
      {selectedHold && (
        <CancelHoldSheet
          key={selectedHold.id}
          hold={selectedHold}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

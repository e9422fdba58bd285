import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { BookCover } from '@/components/ui/book-cover';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { getHoldBadge } from '@/features/holds/hold-text';
import { useCancelHold } from '@/features/holds/hooks/use-cancel-hold';
import { useIsOnline } from '@/hooks/use-is-online';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { HoldResponse } from '@/lib/api-types.generated';

type CancelHoldSheetProps = { hold: HoldResponse; isVisible: boolean; onClose: () => void };

export function CancelHoldSheet({ hold, isVisible, onClose }: CancelHoldSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const cancellation = useCancelHold();

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Cancel this hold?"
      message={
        hold.status === 'ready'
          ? 'The copy set aside for you goes to the next reader.'
          : "You'll lose your place in line."
      }
      confirmLabel="Cancel hold"
      cancelLabel="Keep hold"
      isDestructive
      isPending={cancellation.isPending}
      disabledReason={isOnline ? undefined : NEEDS_CONNECTION_MESSAGE}
      onConfirm={() => cancellation.mutate(hold.id, { onSettled: onClose })}
    >
      <View style={styles.book}>
        <BookCover itemId={hold.itemId ?? hold.itemTitle} title={hold.itemTitle} />
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={3}>
            {hold.itemTitle}
          </Text>
          <Badge {...getHoldBadge(hold)} />
        </View>
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  book: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { spacing } from '@/constants/layout';
import type { AssignmentPhase } from '@/features/seats/assignment-status';
import {
  useExtendAssignment,
  useReleaseAssignment,
  useResumeAssignment,
  useStepOut,
} from '@/features/seats/hooks/use-assignment-mutations';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { usePresence } from '@/hooks/use-presence';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { AssignmentResponse } from '@/lib/api-types.generated';
import { formatTime } from '@/utils/dates';

/** At larger text sizes the buttons need more than this, and wrap. */
const MIN_BUTTON_WIDTH = 76;

type AssignmentActionsProps = {
  assignment: AssignmentResponse;
  phase: AssignmentPhase;
  now: number;
};

export function AssignmentActions({
  assignment,
  phase,
  now,
}: AssignmentActionsProps): ReactElement {
  const { id: assignmentId, extendableFrom } = assignment;
  const timeZone = useLibraryTimeZone();
  const isOnline = useIsOnline();
  const { proof } = usePresence();
  const { fontScale } = useWindowDimensions();
  const extension = useExtendAssignment();
  const stepOut = useStepOut();
  const resumption = useResumeAssignment();
  const release = useReleaseAssignment();
  const [isConfirmingRelease, setIsConfirmingRelease] = useState(false);

  const isAbsent = phase === 'away' || phase === 'checkOutPending';
  const isExtendable = extendableFrom !== null && Date.parse(extendableFrom) <= now;
  const presenceCaption = proof ? undefined : 'once inside';
  const earlyCaption = extendableFrom ? `from ${formatTime(extendableFrom, timeZone)}` : undefined;
  const buttonProps = {
    size: 'small' as const,
    style: [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }],
  };

  return (
    <View style={styles.row}>
      {isAbsent ? (
        <Button
          {...buttonProps}
          label="I'm back"
          caption={presenceCaption}
          variant="inverse"
          isDisabled={!isOnline || !proof}
          isPending={resumption.isPending}
          onPress={() => proof && resumption.mutate({ assignmentId, ...proof })}
        />
      ) : (
        <Button
          {...buttonProps}
          label="Extend"
          caption={isExtendable ? presenceCaption : earlyCaption}
          variant="inverse"
          isDisabled={!isOnline || !proof || !isExtendable}
          isPending={extension.isPending}
          onPress={() => proof && extension.mutate({ assignmentId, ...proof })}
        />
      )}
      {phase !== 'away' && (
        <Button
          {...buttonProps}
          label="Step out"
          accessibilityHint="Holds your seat for up to 60 minutes"
          variant={isExtendable && proof ? 'translucent' : 'inverse'}
          isDisabled={!isOnline}
          isPending={stepOut.isPending}
          onPress={() => stepOut.mutate({ assignmentId })}
        />
      )}
      <Button
        {...buttonProps}
        label="Release"
        variant="translucent"
        isDisabled={!isOnline}
        onPress={() => setIsConfirmingRelease(true)}
      />
      <ConfirmSheet
        isVisible={isConfirmingRelease}
        onClose={() => setIsConfirmingRelease(false)}
        title={`Release seat ${assignment.seatLabel}?`}
        message="Someone else can book it right away, so take your things with you."
        confirmLabel="Release seat"
        cancelLabel="Keep my seat"
        isDestructive
        isPending={release.isPending}
        disabledReason={isOnline ? undefined : NEEDS_CONNECTION_MESSAGE}
        onConfirm={() => release.mutate({ assignmentId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.xxs },
});

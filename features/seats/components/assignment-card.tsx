import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiagonalGradient } from '@/components/ui/diagonal-gradient';
import { Icon, type IconName } from '@/components/ui/icon';
import { LiveText } from '@/components/ui/live-text';
import { ProgressRing } from '@/components/ui/progress-ring';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { fixedColors, gradients, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { getAssignmentStatus, type AssignmentPhase } from '@/features/seats/assignment-status';
import { SEAT_POLL_INTERVAL_MS, usePolling } from '@/features/seats/hooks/use-polling';
import { useAssignment } from '@/hooks/use-assignment';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { AssignmentResponse } from '@/lib/api-types.generated';
import { formatDuration, formatDurationInWords } from '@/utils/durations';

import { AssignmentActions } from './assignment-actions';

/** Below this width, the headline fits on one line only with a smaller ring and tighter letters. */
const NARROW_SCREEN_WIDTH = 360;
const NARROW_RING_SIZE = 84;
const COUNTDOWN_INTERVAL_MS = 5_000;
/** Notices a release by staff or from another phone. */
const ASSIGNMENT_POLL_INTERVAL_MS = 60_000;

const PHASE_COLORS = {
  active: { gradient: gradients.seat, ring: fixedColors.mint },
  endingSoon: { gradient: gradients.seat, ring: fixedColors.amber },
  away: { gradient: gradients.seat, ring: fixedColors.amber },
  checkOutPending: { gradient: gradients.seatAlert, ring: fixedColors.amber },
  pastDeadline: { gradient: gradients.slate, ring: fixedColors.onGradientFill },
} as const;

function getNote(
  assignment: AssignmentResponse,
  phase: AssignmentPhase,
  isOnline: boolean,
): { icon: IconName; text: string } | null {
  if (!isOnline) return { icon: 'cloud-offline', text: NEEDS_CONNECTION_MESSAGE };
  if (phase === 'pastDeadline') return { icon: 'sync', text: 'Checking your seat' };
  if (phase === 'checkOutPending') {
    return {
      icon: 'alert-circle',
      text: 'You seem to have left. Come back or step out to keep your seat.',
    };
  }
  if (phase === 'away' || !assignment.extensionRefusal) return null;
  return { icon: 'information-circle', text: assignment.extensionRefusal };
}

export function AssignmentCard({ assignment }: { assignment: AssignmentResponse }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const status = getAssignmentStatus(assignment, now, useLibraryTimeZone());
  const { phase, headline, remainingMs, countdownCaption } = status;
  const note = getNote(assignment, phase, useIsOnline());
  const { gradient, ring } = PHASE_COLORS[phase];
  usePolling(
    useAssignment(),
    phase === 'pastDeadline' ? SEAT_POLL_INTERVAL_MS : ASSIGNMENT_POLL_INTERVAL_MS,
  );

  return (
    <DiagonalGradient colors={gradient} style={styles.card}>
      <ScalePressable
        aria-label={[
          headline,
          assignment.seatLabel,
          assignment.roomName,
          `${formatDurationInWords(remainingMs)} ${countdownCaption}`,
        ].join(', ')}
        accessibilityHint="Opens the room"
        onPress={() => navigation.navigate('Room', { roomId: assignment.roomId })}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <Text variant="eyebrow" style={[styles.secondaryText, isNarrow && styles.tightLetters]}>
            {headline}
          </Text>
          <Text variant="display" style={styles.text}>
            {assignment.seatLabel}
          </Text>
          <Text variant="label" style={styles.secondaryText}>
            {assignment.roomName}
          </Text>
        </View>
        <ProgressRing
          fraction={status.remainingFraction}
          color={ring}
          size={isNarrow ? NARROW_RING_SIZE : undefined}
        >
          <Text
            variant={isNarrow ? 'label' : 'cardTitle'}
            hasTabularDigits
            maxFontSizeMultiplier={1.1}
            style={styles.text}
          >
            {formatDuration(remainingMs)}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.1} style={styles.secondaryText}>
            {countdownCaption}
          </Text>
        </ProgressRing>
      </ScalePressable>
      {note && (
        <View style={styles.note}>
          <Icon name={note.icon} size={16} color={fixedColors.onGradient} />
          <LiveText variant="caption" style={[styles.text, styles.texts]}>
            {note.text}
          </LiveText>
        </View>
      )}
      {phase !== 'pastDeadline' && (
        <AssignmentActions assignment={assignment} phase={phase} now={now} />
      )}
    </DiagonalGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.hero, padding: 18, boxShadow: shadows.floating },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  text: { color: fixedColors.onGradient },
  secondaryText: { color: fixedColors.onGradientSecondary },
  tightLetters: { letterSpacing: 0 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});

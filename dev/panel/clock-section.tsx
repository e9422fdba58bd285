import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/layout';
import type { DevControls } from '@/dev/dev-controls';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { formatDateWithWeekday, formatTime, getCalendarDate } from '@/utils/dates';

import { usePanelAction } from './use-panel-action';

const STEPS = [
  { label: '+1m', durationMs: millisecondsInMinute },
  { label: '+5m', durationMs: 5 * millisecondsInMinute },
  { label: '+10m', durationMs: 10 * millisecondsInMinute },
  { label: '+1h', durationMs: 60 * millisecondsInMinute },
  { label: '+1d', durationMs: millisecondsInDay },
];

export function ClockSection({ controls }: { controls: DevControls }): ReactElement {
  const timeZone = useLibraryTimeZone();
  const advanceAction = usePanelAction(controls.advanceClock);
  // The hook only triggers renders: its value stands still while the app is in the background.
  useNow(1_000);
  const now = controls.runtime.serverClock.now();
  const date = formatDateWithWeekday(getCalendarDate(now, timeZone));

  return (
    <>
      <SectionHeader title={`Clock · ${date}, ${formatTime(now, timeZone)}`} />
      <View style={styles.steps}>
        {STEPS.map(({ label, durationMs }) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            size="small"
            isPending={advanceAction.isPending && advanceAction.variables === durationMs}
            onPress={() => advanceAction.mutate(durationMs)}
            style={styles.step}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, paddingHorizontal: 0 },
});

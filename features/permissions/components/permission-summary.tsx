import type { ReactElement } from 'react';

import { StackHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import { PERMISSION_PAGES } from '@/features/permissions/permission-steps';
import { usePermissions } from '@/hooks/use-permissions';
import { SEAT_PERMISSIONS } from '@/store/permission-store';

import { SignalRings } from './signal-rings';

const RESERVED_HEIGHT = 690;

interface PermissionSummaryProps {
  onReview: () => void;
  onClose: () => void;
}

export function PermissionSummary({ onReview, onClose }: PermissionSummaryProps): ReactElement {
  const { statuses, missingPermission, openSystemSettings } = usePermissions();
  const canBook = missingPermission === null;
  const needsExactAlarms = statuses?.exactAlarms !== 'granted';
  // iOS has no exact-alarm permission and reports it as granted, so only its absence is listed.
  const names = SEAT_PERMISSIONS.filter((name) => name !== 'exactAlarms' || needsExactAlarms);

  return (
    <ScrollScreen
      header={<StackHeader eyebrow="Permissions" onBack={onClose} />}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          {canBook && !needsExactAlarms ? (
            <Button
              label="Open settings"
              variant="plain"
              size="small"
              onPress={openSystemSettings}
            />
          ) : (
            <Button label="Allow the rest" variant="plain" size="small" onPress={onReview} />
          )}
        </>
      }
    >
      <SignalRings
        icon={canBook ? 'checkmark' : 'lock-closed'}
        tone={canBook ? 'primary' : 'warning'}
        reservedHeight={RESERVED_HEIGHT}
      />
      <LiveText role="heading" variant="title">
        {canBook ? "You're all set" : 'Booking is off for now'}
      </LiveText>
      <Text color="secondaryText">
        {canBook
          ? "You can book a seat whenever you're in the library."
          : 'Booking needs the permissions below. Search and your loans work without them.'}
      </Text>
      <RowGroup>
        {names.map((name) => {
          const { icon, label, purpose } = PERMISSION_PAGES[name];
          const isGranted = statuses?.[name] === 'granted';
          return (
            <ListRow
              key={name}
              icon={icon}
              tone={isGranted ? 'primary' : 'warning'}
              title={label}
              subtitle={purpose}
              trailing={
                <Badge label={isGranted ? 'On' : 'Off'} tone={isGranted ? 'success' : 'warning'} />
              }
            />
          );
        })}
      </RowGroup>
    </ScrollScreen>
  );
}

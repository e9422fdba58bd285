import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { LiveText } from '@/components/ui/live-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { PERMISSION_PAGES, STEP_COUNT } from '@/features/permissions/permission-steps';
import { usePermissions } from '@/hooks/use-permissions';
import type { SeatPermission } from '@/store/permission-store';

import { SignalRings } from './signal-rings';

const RESERVED_HEIGHT = 570;

interface PermissionStepProps {
  name: SeatPermission;
  onSkip: () => void;
  onClose: () => void;
}

/** Explains one permission before the system asks for it, and the remedy after a refusal. */
export function PermissionStep({ name, onSkip, onClose }: PermissionStepProps): ReactElement {
  const { statuses, requestPermission, openSystemSettings } = usePermissions();
  const request = useMutation({ mutationFn: requestPermission });
  const page = PERMISSION_PAGES[name];
  const isBlocked = statuses?.[name] === 'blocked';
  const wasRefusedHere = request.variables === name && request.isSuccess;
  const isRefused = isBlocked || wasRefusedHere;

  return (
    <ScrollScreen
      header={
        <>
          <StackHeader eyebrow={`Step ${page.step} of ${STEP_COUNT}`} onBack={onClose} />
          <ProgressBar fraction={page.step / STEP_COUNT} />
        </>
      }
      footer={
        <>
          {isRefused ? (
            <Button label="Open settings" icon="settings-outline" onPress={openSystemSettings} />
          ) : (
            <Button
              label="Continue"
              isPending={request.isPending}
              onPress={() => request.mutate(name)}
            />
          )}
          <Button label="Not now" variant="plain" size="small" onPress={onSkip} />
        </>
      }
    >
      <SignalRings
        icon={page.icon}
        tone={isRefused ? 'warning' : 'primary'}
        reservedHeight={RESERVED_HEIGHT}
      />
      <LiveText role="heading" variant="title">
        {page.title}
      </LiveText>
      {isRefused ? (
        <Banner
          tone="warning"
          icon="alert-circle"
          {...page.refusal}
          action={
            isBlocked ? undefined : { label: 'Ask again', onPress: () => request.mutate(name) }
          }
        />
      ) : (
        <>
          <Text color="secondaryText">{page.explanation}</Text>
          <RowGroup>
            <ListRow {...page.reassurance} />
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}

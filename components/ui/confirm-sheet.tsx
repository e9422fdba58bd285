import type { ReactElement, ReactNode } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';

type ConfirmSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Disables the confirm button and is shown on it. */
  disabledReason?: string;
  /** Content between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isPending,
  disabledReason,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet subtitle={message} {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        caption={disabledReason}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={disabledReason !== undefined}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  canConfirm?: boolean;
  isRunning: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. `children` appear above the buttons. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  canConfirm = true,
  isRunning,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet subtitle={message} isDismissible={!isRunning} {...sheetProps}>
      {children}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant="danger"
          disabled={!canConfirm}
          isLoading={isRunning}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          disabled={isRunning}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

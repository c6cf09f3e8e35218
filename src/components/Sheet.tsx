import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { useColors } from '@/theme/useColors';
import { useSurfaceVariables } from '@/theme/useSurfaceVariables';
import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; not called when `isOpen` becomes false. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** False while work runs that the sheet must stay open for. */
  isDismissible?: boolean;
}

/**
 * A bottom sheet that fits its content and scrolls when the content is taller than the screen.
 * `children` update one render late, so the value of a text field must be state inside the sheet.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isDismissible = true,
  children,
}: SheetProps) {
  const colors = useColors();
  const surfaceVariables = useSurfaceVariables();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isDismissible, onClose]);

  const handleDismiss = () => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible]
  );

  // The owner often clears its data on close; the last content stays for the closing animation.
  const contentRef = useRef<ReactNode>(null);
  if (isOpen) {
    contentRef.current = (
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="gap-4 px-4"
        style={surfaceVariables}
      >
        <View className="gap-1">
          <View className="flex-row items-start gap-2">
            <Text variant="heading" role="heading" className="flex-1 pt-1.5">
              {title}
            </Text>
            {isDismissible && (
              <IconButton
                icon="close"
                label="Close"
                tone="secondary"
                className="-mr-2"
                onPress={onClose}
              />
            )}
          </View>
          {subtitle && <Text tone="secondary">{subtitle}</Text>}
        </View>
        {children}
      </View>
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 8}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.raised, width: 36 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={{ paddingBottom: bottomPadding, pointerEvents: isOpen ? 'auto' : 'none' }}>
          <SheetContext value>{contentRef.current}</SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

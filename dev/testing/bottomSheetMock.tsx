import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

type ModalProps = PropsWithChildren<{ ref: Ref<{ present(): void; dismiss(): void }> }>;

/** Unlike the library's own mock, this shows its content only while it is presented. */
export function BottomSheetModal({ ref, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

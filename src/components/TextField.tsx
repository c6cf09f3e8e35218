import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '@/theme/useColors';
import { formatNumber } from '@/utils/formatCount';
import { mergeClasses } from '@/utils/mergeClasses';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder says the same. */
  isLabelHidden?: boolean;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden,
  hasCounter,
  error,
  className,
  style,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="overline" tone="secondary">
            {label}
          </Text>
          {hasCounter && (
            <Text variant="caption" tone="tertiary">
              {formatNumber(props.value?.length ?? 0)} / {formatNumber(props.maxLength ?? 0)}
            </Text>
          )}
        </View>
      )}
      <View
        className={mergeClasses(
          'rounded-card border bg-control',
          error ? 'border-danger' : 'border-control'
        )}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={[
            {
              minHeight: props.multiline ? 72 : 48,
              paddingHorizontal: 14,
              paddingVertical: 12,
              borderRadius: 13,
              outlineColor: colors.accent,
              color: colors.primary,
              fontFamily: 'Inter_400Regular',
              fontSize: 16,
            },
            style,
          ]}
          {...props}
        />
      </View>
      {error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

import { SIGN_IN_CODE_LENGTH } from '@domain/api';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/utils/mergeClasses';

/** iOS ignores touches on a fully transparent view, which would disable Paste. */
const INPUT_STYLE = [
  StyleSheet.absoluteFill,
  { opacity: 0.02, color: 'transparent', fontSize: 16 },
];

interface CodeFieldProps {
  value: string;
  hasError: boolean;
  onChange(value: string): void;
}

/** One input drawn as a box for each digit, so that paste, autofill and screen readers work. */
export function CodeField({ value, hasError, onChange }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-[60px] flex-1 items-center justify-center rounded-tile border-2 border-control bg-control',
              isFocused && index === value.length && 'border-accent',
              hasError && 'border-danger'
            )}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={INPUT_STYLE}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

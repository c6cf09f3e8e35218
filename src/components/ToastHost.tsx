import { Motion } from '@legendapp/motion';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/layout';
import { useColors } from '@/theme/useColors';
import { useSpring } from '@/theme/useSpring';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { toast$ } from './toast';

const MIN_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 70;
/** Clears the navigation bar. At the bottom, a toast would be under the keyboard or over a field. */
const TOP_OFFSET = 56;

/** Shows the current toast in inverted colors, so that it cannot be mistaken for content. */
export function ToastHost() {
  const toast = useValue(toast$);
  const colors = useColors();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const spring = useSpring();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => toast$.set(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Motion.View
      key={message}
      style={[styles.container, { top }]}
      initial={{ opacity: 0, y: -16 }}
      animate={{ opacity: 1, y: 0 }}
      transition={spring}
    >
      <View
        role="status"
        className="min-h-11 max-w-full flex-row items-center rounded-[22px]"
        style={{ backgroundColor: colors.primary, boxShadow: '0 6px 20px rgba(0,0,0,0.3)' }}
      >
        <Text tone="background" className="shrink px-4 py-2.5 font-inter-medium">
          {message}
        </Text>
        {action && (
          <Touchable
            className="justify-center self-stretch pr-4 pl-1"
            onPress={() => {
              toast$.set(null);
              action.onPress();
            }}
          >
            <Text variant="label" tone="background" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Motion.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

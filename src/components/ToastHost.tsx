import { Motion } from '@legendapp/motion';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GUTTER } from '@/theme/layout';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { useColors } from '@/theme/useColors';
import { useSpring } from '@/theme/useSpring';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { toast$ } from './toast';

const MIN_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 70;
/** Clears the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 68;

/** Shows the current toast in inverted colors, so that it cannot be mistaken for content. */
export function ToastHost() {
  const toast = useValue(toast$);
  const colors = useColors();
  const bottom = useBottomPadding() + BOTTOM_OFFSET;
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
      style={{ position: 'absolute', left: GUTTER, right: GUTTER, bottom }}
      initial={{ opacity: 0, y: 16 }}
      animate={{ opacity: 1, y: 0 }}
      transition={spring}
    >
      <View
        role="status"
        className="min-h-[52px] flex-row items-center rounded-card"
        style={{ backgroundColor: colors.primary, boxShadow: '0 6px 20px rgba(0,0,0,0.3)' }}
      >
        <Text tone="background" className="flex-1 px-4 py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            className="justify-center self-stretch px-4"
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

import { Motion } from '@legendapp/motion';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GUTTER } from '@/theme/layout';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { useSpring } from '@/theme/useSpring';
import { Button } from './Button';
import { Text } from './Text';
import { toast$ } from './toast';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 68;

export function ToastHost() {
  const toast = useValue(toast$);
  const bottom = useBottomPadding() + BOTTOM_OFFSET;
  const spring = useSpring();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toast$.set(null), TOAST_DURATION_MS);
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
        className="min-h-[52px] flex-row items-center rounded-card border border-raised bg-surface pr-1 pl-4"
        style={{ boxShadow: '0 6px 20px rgba(0,0,0,0.3)' }}
      >
        <Text className="flex-1 py-3 pr-3">{message}</Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="small"
            onPress={() => {
              toast$.set(null);
              action.onPress();
            }}
          />
        )}
      </View>
    </Motion.View>
  );
}

import '../global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/features/common/ServicesContext';
import { RecoveryScreen } from '@/features/launch/RecoveryScreen';
import { SessionGate } from '@/navigation/SessionGate';
import type { Services } from '@/services/Services';
import { fonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** The entry point supplies `services` and the safe-area context. */
export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen onRetry={resetErrorBoundary} />
              )}
            >
              {(areFontsLoaded || fontError) && <SessionGate />}
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useValue } from '@legendapp/state/react';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '@/features/common/SessionContext';
import { OpeningAccountScreen } from '@/features/launch/OpeningAccountScreen';
import { PermissionScreen } from '@/features/permission/PermissionScreen';
import { usePermissionStep } from '@/features/permission/usePermissionStep';
import { useColors, useIsDark } from '@/theme/useColors';
import { RootStack } from './RootStack';

function useNavigationTheme() {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.primary,
      border: colors.surface,
    },
  };
}

export function SignedInRoot() {
  const { account, services } = useSession();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const hasUser = useValue(() => account.user$.get() !== null);
  const permission = usePermissionStep();

  useEffect(
    () =>
      services.notifications.subscribeToPress(() => {
        if (navigationRef.isReady())
          navigationRef.navigate('Tabs', { screen: 'Feed' }, { pop: true });
      }),
    [services, navigationRef]
  );

  if (!hasUser) return <OpeningAccountScreen />;
  if (permission.isPending) return <PermissionScreen onDone={permission.complete} />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

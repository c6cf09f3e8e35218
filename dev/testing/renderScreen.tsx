import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ToastHost } from '@/components/ToastHost';
import { toast$ } from '@/components/toast';
import { ServicesContext } from '@/features/common/ServicesContext';
import { SessionContext } from '@/features/common/SessionContext';
import type { StackRoutes } from '@/navigation/routes';
import type { FakeServicesOptions } from './createFakeServices';
import { startFakeSession } from './startFakeSession';

const Stack = createNativeStackNavigator();
const OTHER_ROUTES: (keyof StackRoutes)[] = [
  'Tabs',
  'PostDetail',
  'Chapter',
  'Uploads',
  'Store',
  'CreditHistory',
  'Rules',
  'Privacy',
];
const BlankScreen = () => null;

/** Renders one screen in a real session on fake services. Every other route is blank. */
export async function renderScreen(
  Screen: ComponentType,
  { params, ...options }: FakeServicesOptions & { params?: object } = {}
) {
  const fakes = await startFakeSession(options);
  const navigationRef = createNavigationContainerRef();
  toast$.set(null);
  render(
    <ServicesContext value={fakes.services}>
      <SessionContext value={fakes.session}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Screen} />
            {OTHER_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} component={BlankScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </SessionContext>
    </ServicesContext>
  );
  return { ...fakes, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Sets the state of React Native's mocked `AppState`, and tells its listeners. */
export function setAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
}

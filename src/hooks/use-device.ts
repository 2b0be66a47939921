import { AppState } from 'react-native';
import { create } from 'zustand';
import { platform } from '@/src/services/device/platform';

export const useDevice = create(() => ({
  isOnline: true,
  isInFront: AppState.currentState !== 'background',
}));

platform.watchNetwork((isOnline) => useDevice.setState({ isOnline }));
AppState.addEventListener('change', (state) =>
  useDevice.setState({ isInFront: state !== 'background' }),
);

export const useIsOnline = () => useDevice((device) => device.isOnline);

/** Withholds an action that, offline, would only wait. */
export const useWhenOnline = <Action>(action: Action) =>
  useIsOnline() ? action : undefined;

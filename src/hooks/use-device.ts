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

/** Offline, a refresh would spin until the network came back. */
export const unlessOffline = (refresh: () => Promise<unknown>) => async () =>
  useDevice.getState().isOnline && refresh();

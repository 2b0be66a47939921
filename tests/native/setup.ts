// The libraries' own JavaScript runs; only their native halves, and Firebase, are stand-ins.
import { jest } from '@jest/globals';

const mockSystem = () => jest.requireActual('./system').nativeModules;
const mockBackend = () => jest.requireActual('./backend');

jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => mockSystem().scheduler,
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => mockSystem().permissions,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => mockSystem().channels,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => mockSystem().presenter,
);
jest.mock(
  'expo-notifications/build/NotificationsHandlerModule',
  () => mockSystem().handler,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => mockSystem().emitter,
);
jest.mock(
  'expo-notifications/build/DevicePushTokenAutoRegistration.fx',
  () => ({}),
);
jest.mock(
  'expo-task-manager/build/ExpoTaskManager',
  () => mockSystem().taskManager,
);
jest.mock(
  'expo-background-task/build/ExpoBackgroundTaskModule',
  () => mockSystem().backgroundTasks,
);
jest.mock(
  'expo-notifications/build/NotificationChannelGroupManager',
  () => ({}),
);
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-location/build/ExpoLocation', () => mockSystem().location);
jest.mock('expo-haptics/src/ExpoHaptics', () => mockSystem().haptics);
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('@/app.config').default,
  },
}));
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('@/src/services/firebase/server', () => mockBackend().server);
jest.mock('@/src/services/firebase/database', () => mockBackend().database);

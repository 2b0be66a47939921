import type { ExpoConfig } from 'expo/config';

const PAPER = '#FFFFFF';
const LOCATION_REASON =
  'Slow Letter finds the city that your letters leave from. Only the city is kept, never your position.';

const appId = process.env.APP_ID || 'com.example.slowletter';
const webHost = process.env.EXPO_PUBLIC_APP_URL?.split('/')[2];

export default {
  name: 'Slow Letter',
  slug: 'slow-letter',
  version: '1.0.0',
  scheme: 'slowletter',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android', 'web'],
  ios: {
    bundleIdentifier: appId,
    associatedDomains: webHost ? [`applinks:${webHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: PAPER,
    },
    // A cloud backup would copy cached letters and the sign-in to a third party.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: webHost, pathPrefix: '/add/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/snail.png', imageWidth: 140, backgroundColor: PAPER },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#A3262A' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-background-task',
  ],
} satisfies ExpoConfig;

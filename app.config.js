const GROUND = '#0B0E1E';
const VIOLET = '#7052F5';
const APP_ID = process.env.APP_ID || 'app.tamtrade';

export default {
  name: 'TamTrade',
  slug: 'tamtrade',
  scheme: 'tamtrade',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleLocalizations: ['en', 'th'] } },
  android: {
    package: APP_ID,
    // The template asks for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: VIOLET },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: GROUND },
    ],
    'expo-font',
    // A plugin's changes are made after those of the plugins below it.
    './plugins/withoutPush.cjs',
    './plugins/withReleaseSigning.cjs',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: VIOLET }],
    // Xcode 27 builds crash at launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
  web: { bundler: 'metro', output: 'single' },
  extra: { apiUrl: process.env.API_URL || '', apiPort: process.env.PORT || '4000' },
};

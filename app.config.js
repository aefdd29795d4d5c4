const GROUND = '#0B0E1E';
const APP_ID = process.env.APP_ID || 'app.tamtrade';

export default {
  name: 'TamTrade',
  slug: 'tamtrade',
  scheme: 'tamtrade',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7052F5' },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: GROUND },
    ],
    'expo-font',
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
  web: { bundler: 'metro', output: 'single' },
  extra: { apiUrl: process.env.API_URL || '', apiPort: process.env.PORT || '4000' },
};

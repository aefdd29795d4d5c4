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
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  extra: { apiUrl: process.env.API_URL || '', apiPort: process.env.PORT || '4000' },
};

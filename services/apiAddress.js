import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

function developmentOrigin() {
  if (!hostUri) throw new Error('This app was built without API_URL, the address of its backend.');
  // Under `npm run phone` the backend runs on the computer that serves the app's code.
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra.apiPort}`;
}

export const API_ADDRESS = `${extra.apiUrl || developmentOrigin()}/api`;

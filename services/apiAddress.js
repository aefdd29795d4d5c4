import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

// Under `npm run phone` the backend runs on the computer that serves the app's code.
const developmentHost = hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_ADDRESS = `${extra.apiUrl || `http://${developmentHost}:${extra.apiPort}`}/api`;

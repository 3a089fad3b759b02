import Constants from 'expo-constants';

// Under Expo's dev server, the API is on the computer that serves the bundle.
const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:8080`).replace(
  /\/+$/,
  '',
);

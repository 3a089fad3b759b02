// A release of the web build is served by the API itself. Only Expo's dev server is somewhere else.
export const SERVER_ADDRESS = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

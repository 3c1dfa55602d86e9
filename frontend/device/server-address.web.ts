/** The server itself serves the web build; only Expo's dev server needs the setting. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;

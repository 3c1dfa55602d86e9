/** Set when the phone app is built. */
export const serverUrl: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';

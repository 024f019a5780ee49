const address = process.env.EXPO_PUBLIC_API_URL ?? (__DEV__ ? 'http://localhost:3000' : '');

if (!__DEV__ && !address.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL set to the https:// address of the API');
}

export const API_ADDRESS = address.replace(/\/+$/, '');

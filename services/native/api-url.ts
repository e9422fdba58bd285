/** Expo inlines `process.env.EXPO_PUBLIC_API_URL` when it bundles the app. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https?:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the API's http(s) URL, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

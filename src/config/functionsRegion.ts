/** Read by the app, the functions and the Content-Security-Policy, each at build time. */
export function getFunctionsRegion(): string {
  return process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'us-central1';
}

/** react-native-dotenv inlines these at build time, and fails the build if one is unset. */
declare module '@env' {
  export const GOOGLE_MAPS_API_KEY: string;
  export const SENTRY_DSN: string;
  export const SERVER_URL: string;
}

/** react-native-dotenv inlines these at build time, and fails the build if one is unset. */
declare module '@env' {
  export const SERVER_URL: string;
}

/** An empty setting is undefined too. */
declare module '@env/optional' {
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const SENTRY_DSN: string | undefined;
}

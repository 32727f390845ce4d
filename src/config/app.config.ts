export interface ClientConfig {
  /** Origin of the Selvary server, with no trailing slash. */
  serverUrl: string;
}

/** An optional value is undefined, never empty, when it is not configured. */
export type AppConfig = {
  appVersion: string;
  /** Base URL of the shared address cache, without a trailing slash. */
  tileServerUrl?: string;
  overpassUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
};

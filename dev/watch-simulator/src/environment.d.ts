interface ImportMetaEnv {
  readonly VITE_SERVER_URL: string;
  /** Unset when the app runs on a real phone. */
  readonly VITE_PREVIEW_URL?: string;
}

interface BuildSettings {
  /** With no trailing slash. Always https in a release. */
  serverUrl: string;
  /** Google's map crashes when it is mounted without a key. */
  hasMapsKey: boolean;
}

// babel.config.js writes the value in while bundling.
declare const __BUILD_SETTINGS__: BuildSettings;

export const buildSettings = __BUILD_SETTINGS__;

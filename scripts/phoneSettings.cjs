// The one reader of the phone builds' settings. Babel, Metro, Gradle and Xcode
// all call it with plain Node, which is why it is CommonJS.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// Not .env, which holds the provider's key.
const SETTINGS_FILE = path.join(__dirname, '..', 'phone.env');
const DEV_SERVER_URL = 'http://127.0.0.1:8787';

/** The environment wins over the file. */
function readPhoneSettings(env = process.env, file = SETTINGS_FILE) {
  const saved = existsSync(file)
    ? parseEnv(new TextDecoder().decode(readFileSync(file)))
    : {};
  const read = name => (env[name] || saved[name] || '').trim();
  return {
    serverUrl: read('TEMAVIA_SERVER_URL'),
    mapsKeys: {
      android: read('TEMAVIA_MAPS_KEY_ANDROID'),
      ios: read('TEMAVIA_MAPS_KEY_IOS'),
    },
  };
}

function parseServerUrl(address, release) {
  const protocols = release ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(address);
  if (!url || !protocols.includes(url.protocol)) {
    const starts = protocols.map(protocol => `${protocol}//`).join(' or ');
    throw new Error(
      `This build needs a TEMAVIA_SERVER_URL that starts with ${starts}. Set it in phone.env or the environment.`,
    );
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('TEMAVIA_SERVER_URL takes no login, query or fragment.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** What the app's JavaScript is told. The keys themselves stay on the native side. */
function bundledSettings({ serverUrl, mapsKeys }, { platform, release }) {
  const address = serverUrl || (release ? '' : DEV_SERVER_URL);
  return {
    serverUrl: parseServerUrl(address, release),
    hasMapsKey: Boolean(mapsKeys[platform]),
  };
}

module.exports = { bundledSettings, readPhoneSettings };

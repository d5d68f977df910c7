import { createPrivateKey } from 'node:crypto';
import envSchema from 'env-schema';

/** Each vendor is optional, and needs all of its variables once one is set. */
const VENDOR_VARIABLES = {
  apns: {
    teamId: 'APNS_TEAM_ID',
    keyId: 'APNS_KEY_ID',
    privateKey: 'APNS_PRIVATE_KEY',
    bundleId: 'APNS_BUNDLE_ID',
  },
  fcm: {
    projectId: 'FCM_PROJECT_ID',
    clientEmail: 'FCM_CLIENT_EMAIL',
    privateKey: 'FCM_PRIVATE_KEY',
  },
  appStore: {
    issuerId: 'APP_STORE_ISSUER_ID',
    keyId: 'APP_STORE_KEY_ID',
    privateKey: 'APP_STORE_PRIVATE_KEY',
    bundleId: 'APP_STORE_BUNDLE_ID',
  },
  googlePlay: {
    packageName: 'GOOGLE_PLAY_PACKAGE_NAME',
    clientEmail: 'GOOGLE_PLAY_CLIENT_EMAIL',
    privateKey: 'GOOGLE_PLAY_PRIVATE_KEY',
  },
  appleSignIn: {
    clientId: 'APPLE_SIGN_IN_CLIENT_ID',
    teamId: 'APPLE_SIGN_IN_TEAM_ID',
    keyId: 'APPLE_SIGN_IN_KEY_ID',
    privateKey: 'APPLE_SIGN_IN_PRIVATE_KEY',
  },
  googleSignIn: {
    clientId: 'GOOGLE_SIGN_IN_CLIENT_ID',
    clientSecret: 'GOOGLE_SIGN_IN_CLIENT_SECRET',
  },
};
/** Replacements for the stores' addresses, for an egress proxy or a staging environment. */
const ENDPOINT_VARIABLES = {
  appStore: { productionUrl: 'APP_STORE_API_URL', sandboxUrl: 'APP_STORE_SANDBOX_API_URL' },
  googlePlay: { apiUrl: 'GOOGLE_PLAY_API_URL', tokenUrl: 'GOOGLE_PLAY_TOKEN_URL' },
};
const ENDPOINT_NAMES = Object.values(ENDPOINT_VARIABLES).flatMap(Object.values);
const VENDOR_GROUPS = Object.values(VENDOR_VARIABLES).map(Object.values);

const settingsSchema = {
  type: 'object',
  required: ['DATABASE_URL', 'PUBLIC_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'],
  dependencies: Object.fromEntries(
    VENDOR_GROUPS.flatMap(names => names.map(name => [name, names]))
  ),
  properties: {
    HOST: { type: 'string', default: '0.0.0.0' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 4000 },
    PUBLIC_URL: { type: 'string', pattern: '^https?://[^/]+/?$' },
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    DATABASE_POOL_SIZE: { type: 'integer', minimum: 2, default: 10 },
    AUTH_SECRET: { type: 'string', minLength: 32 },
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: { type: 'string', pattern: '@' },
    TRUSTED_PROXIES: { type: 'string', separator: ',', default: '' },
    CORS_ORIGINS: { type: 'string', separator: ',', default: '' },
    LOG_LEVEL: {
      enum: ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
      default: 'info',
    },
    IP_REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 600 },
    IP_SIGN_IN_REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 20 },
    IP_CODE_FAILURES_PER_DAY: { type: 'integer', minimum: 1, default: 10 },
    APP_REDIRECT_URIS: { type: 'string', separator: ',', default: 'ritu://sign-in' },
    ...Object.fromEntries(VENDOR_GROUPS.flat().map(name => [name, { type: 'string' }])),
    ...Object.fromEntries(
      ENDPOINT_NAMES.map(name => [name, { type: 'string', pattern: '^https?://' }])
    ),
  },
};

export class ConfigError extends Error {
  constructor(problems) {
    super(['Invalid configuration:', ...new Set(problems)].join('\n  '));
    this.name = 'ConfigError';
  }
}

function describeSettingError({ instancePath, params, message }) {
  return params.missingProperty
    ? `${params.missingProperty} is required`
    : `${instancePath.slice(1)} ${message}`;
}

function parseSettings(environment) {
  // Deployment tools commonly write an unset variable as an empty string.
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  try {
    return envSchema({ schema: settingsSchema, data, env: false });
  } catch (error) {
    throw new ConfigError(error.errors.map(describeSettingError));
  }
}

function parsePrivateKey(settings, variableName) {
  // Key files in JSON, and many secret stores, hold a PEM on one line with escaped newlines.
  const pem = settings[variableName].replaceAll('\\n', '\n');
  try {
    createPrivateKey(pem);
  } catch {
    throw new ConfigError([`${variableName} must be a private key in PEM format`]);
  }
  return pem;
}

function parseVendor(settings, vendor) {
  if (Object.values(VENDOR_VARIABLES[vendor]).some(name => settings[name] === undefined)) {
    return null;
  }
  const entries = Object.entries({ ...VENDOR_VARIABLES[vendor], ...ENDPOINT_VARIABLES[vendor] });
  return Object.fromEntries(
    entries.map(([option, name]) => [
      option,
      option === 'privateKey' ? parsePrivateKey(settings, name) : settings[name],
    ])
  );
}

/**
 * @param {Record<string, string | undefined>} environment Usually `process.env`.
 * @throws {ConfigError} Names every missing or invalid variable, never its value.
 */
export function loadConfig(environment) {
  const settings = parseSettings(environment);
  const malformedNames = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL'].filter(
    name => !URL.canParse(settings[name])
  );
  if (malformedNames.length > 0) {
    throw new ConfigError(
      malformedNames.map(name => `${name} must be a valid URL, with any password percent-encoded`)
    );
  }
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    authSecret: settings.AUTH_SECRET,
    mail: { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM },
    trustedProxies: settings.TRUSTED_PROXIES,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
    ipLimits: {
      requestsPerMinute: settings.IP_REQUESTS_PER_MINUTE,
      signInRequestsPerMinute: settings.IP_SIGN_IN_REQUESTS_PER_MINUTE,
      codeFailuresPerDay: settings.IP_CODE_FAILURES_PER_DAY,
    },
    appRedirectUris: settings.APP_REDIRECT_URIS,
    vendors: Object.fromEntries(
      Object.keys(VENDOR_VARIABLES).map(vendor => [vendor, parseVendor(settings, vendor)])
    ),
  };
}

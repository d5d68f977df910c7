import envSchema from 'env-schema';

const settingsSchema = {
  type: 'object',
  required: ['DATABASE_URL', 'PUBLIC_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'],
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
  },
};

export class ConfigError extends Error {
  name = 'ConfigError';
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
    const descriptions = new Set(error.errors.map(describeSettingError));
    throw new ConfigError(['Invalid configuration:', ...descriptions].join('\n  '));
  }
}

/**
 * @param {Record<string, string | undefined>} environment Usually `process.env`.
 * @throws {ConfigError} Names every missing or invalid variable, never its value.
 */
export function loadConfig(environment) {
  const settings = parseSettings(environment);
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
  };
}

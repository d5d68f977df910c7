const UNLIMITED = '1000000000';

/** Settings that the dev entry, the tests and the benchmarks share. None is secret. */
export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://localhost:5432/ritu_dev',
  PUBLIC_URL: 'http://localhost:4000',
  AUTH_SECRET: 'development-only-secret-development-only',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Ritu <hello@ritu.test>',
  LOG_LEVEL: 'warn',
  CORS_ORIGINS: '*',
  APP_REDIRECT_URIS: 'ritu://sign-in,/dev/platform-sign-in',
  IP_REQUESTS_PER_MINUTE: UNLIMITED,
  IP_SIGN_IN_REQUESTS_PER_MINUTE: UNLIMITED,
  IP_CODE_FAILURES_PER_DAY: UNLIMITED,
};

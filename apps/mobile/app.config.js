// These belong to the Firebase and Sentry accounts of whoever builds the app, so none is committed.
const { GOOGLE_SERVICES_JSON, SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT } = process.env;

// The plugin uploads source maps during the native build, and fails that build without a token.
const sentryPlugin = [
  '@sentry/react-native/expo',
  { organization: SENTRY_ORG, project: SENTRY_PROJECT },
];

module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
  plugins: SENTRY_AUTH_TOKEN ? [...config.plugins, sentryPlugin] : config.plugins,
});

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const addSvgTransformer = require('./addSvgTransformer');

// Expo's default configuration, plus the debug id that links a crash report to its source map.
module.exports = addSvgTransformer(getSentryExpoConfig(__dirname));

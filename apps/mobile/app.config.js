// google-services.json holds the Firebase project of whoever builds the app, so it is not committed.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
});

/** The redirect target of the app's fake sign-in, which cannot follow a link to the app scheme. */
export default async function registerPlatformSignInEcho(app) {
  app.get(
    '/dev/platform-sign-in',
    { config: { allowsRemoteCallers: true } },
    async request => request.query
  );
}

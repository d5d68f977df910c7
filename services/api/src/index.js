import { createAppleIdentityProvider } from './adapters/appleIdentityProvider.js';
import { createAppStore } from './adapters/appStore.js';
import { createClock } from './adapters/clock.js';
import { createGoogleIdentityProvider } from './adapters/googleIdentityProvider.js';
import { createGooglePlay } from './adapters/googlePlay.js';
import { createPush } from './adapters/push.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildApp } from './app.js';
import { ConfigError, loadConfig } from './config.js';
import { createDatabase } from './db/connection.js';
import { closeOnSignals } from './shutdown.js';

function createAdapters({ mail, vendors }, database) {
  const clock = createClock();
  return {
    clock,
    push: createPush({ database, clock, apns: vendors.apns, fcm: vendors.fcm }),
    mailer: createSmtpMailer(mail),
    appStore: vendors.appStore && createAppStore(vendors.appStore),
    googlePlay: vendors.googlePlay && createGooglePlay(vendors.googlePlay),
    identityProviders: {
      ...(vendors.appleSignIn && { apple: createAppleIdentityProvider(vendors.appleSignIn) }),
      ...(vendors.googleSignIn && { google: createGoogleIdentityProvider(vendors.googleSignIn) }),
    },
  };
}

async function startServer() {
  const config = loadConfig(process.env);
  const database = createDatabase(config.database);
  const adapters = createAdapters(config, database);
  const app = buildApp({ config, database, adapters });
  app.addHook('onClose', async () => {
    adapters.push.close();
    await database.destroy();
  });
  closeOnSignals(app);

  const disabledVendors = Object.keys(config.vendors).filter(name => !config.vendors[name]);
  if (disabledVendors.length > 0) {
    app.log.warn({ disabledVendors }, 'Vendors without settings are disabled');
  }
  await app.listen({ host: config.host, port: config.port });
}

try {
  await startServer();
} catch (error) {
  process.stderr.write(`${error instanceof ConfigError ? error.message : error.stack}\n`);
  process.exit(1);
}

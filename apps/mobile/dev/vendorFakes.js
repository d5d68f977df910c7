import { createFakeBilling } from './fakes/billing.js';
import { createFakeCrashReporter } from './fakes/crashReporter.js';
import { createFakePlatformSignIn } from './fakes/platformSignIn.js';
import { createFakePush } from './fakes/push.js';

/** Stand-ins for the adapters that need a vendor account. */
export function createVendorFakes() {
  return {
    billing: createFakeBilling(),
    crashReporter: createFakeCrashReporter(),
    platformSignIn: createFakePlatformSignIn(),
    push: createFakePush(),
  };
}

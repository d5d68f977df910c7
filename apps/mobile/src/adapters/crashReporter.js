import * as Sentry from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^\w{0,60}Error$/;
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

// A multi-line message is part of `error.stack`, where its lines can be parsed as frames, so
// function names are dropped too. The source map restores them.
function toSafeFrames(frames = []) {
  return frames
    .filter(frame => BUNDLE_FILENAMES.includes(frame.filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true }));
}

function toSafeException({ type, mechanism, stacktrace }) {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: { frames: toSafeFrames(stacktrace?.frames) },
  };
}

function toSafeDebugMeta({ images = [] } = {}) {
  return { images: images.filter(image => BUNDLE_FILENAMES.includes(image.code_file)) };
}

/** Copies an allow-list of fields. The message is left out because it can hold journal text. */
function rebuildEvent(event) {
  if (!event.exception?.values) return null;
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    // The bundle's debug id, by which Sentry finds the source map.
    debug_meta: toSafeDebugMeta(event.debug_meta),
    exception: { values: event.exception.values.map(toSafeException) },
  };
}

/**
 * Reports the type and code position of errors, with the app version. Off without a `dsn`.
 *
 * @param {{ dsn?: string, appVersion: string }} options
 */
export function createCrashReporter({ dsn, appVersion }) {
  if (!dsn) return { captureError() {} };

  Sentry.init({
    dsn,
    release: `ritu@${appVersion}`,
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: rebuildEvent,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}

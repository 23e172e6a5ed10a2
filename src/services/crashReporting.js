import * as Sentry from '@sentry/react-native';

// Sentry parses a message line that contains a path as a frame; such a frame has no `colno`.
const redactStacktrace = ({ frames }) => ({
  frames: frames.filter(({ colno }) => colno !== undefined),
});

// An error message can quote user input, so only the error's type and stack are reported.
const redactException = ({ type, stacktrace, mechanism }) => ({
  type,
  value: '[redacted]',
  stacktrace: stacktrace && redactStacktrace(stacktrace),
  mechanism,
});

/** Copies an allowlist of fields, so that a field added by a later SDK is not sent. */
const redactEvent = (event) => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  exception: { values: event.exception.values.map(redactException) },
});

/** Reports unhandled JavaScript errors to Sentry. Does nothing without `dsn`. */
export const startCrashReporting = ({ dsn, release }) => {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    release,
    // The native SDKs queue undelivered events on disk, and their events bypass beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // When true, a log message gets a synthetic exception and passes beforeSend.
    attachStacktrace: false,
    beforeSend: (event) => (event.exception ? redactEvent(event) : null),
  });
};

/** An error that reaches the error boundary never reaches Sentry's global handler. */
export const reportRenderError = (error) => Sentry.captureException(error);

import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from '../crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const STACKTRACE = { frames: [{ function: 'renameSession' }] };
const ERROR_EVENT = {
  user: { email: 'secret@example.com' },
  breadcrumbs: [{ message: 'secret' }],
  request: { url: 'secret' },
  extra: { name: 'secret' },
  contexts: { device: { name: 'secret' } },
  exception: { values: [{ type: 'TypeError', value: 'secret', stacktrace: STACKTRACE }] },
};

const getSentryOptions = () => {
  startCrashReporting({ dsn: 'https://key@sentry.example.com/1', release: 'quarterturn@1.0.0' });
  return Sentry.init.mock.calls[0][0];
};

it('does not start Sentry without a DSN', () => {
  startCrashReporting({ dsn: undefined });
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('removes user content from an event', () => {
  expect(JSON.stringify(getSentryOptions().beforeSend(ERROR_EVENT))).not.toContain('secret');
});

it('keeps the error type and stack trace', () => {
  expect(getSentryOptions().beforeSend(ERROR_EVENT).exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: STACKTRACE },
  ]);
});

it('drops an event that has no exception', () => {
  expect(getSentryOptions().beforeSend({ message: 'log line' })).toBeNull();
});

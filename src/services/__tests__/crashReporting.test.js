import * as Sentry from '@sentry/react-native';
import { reportRenderError, startCrashReporting } from '../crashReporting';
import { fetchOverHttp, startSentryReceiver } from './sentryReceiver';

// Loads the real SDK under fake timers, since an interval that it starts would delay Jest's exit.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

describe('without a DSN', () => {
  beforeAll(() => startCrashReporting({ dsn: undefined }));

  it('does not start Sentry', () => {
    expect(Sentry.getClient()).toBeUndefined();
  });

  it('ignores a render error', () => {
    expect(() => reportRenderError(new TypeError('render failed'))).not.toThrow();
  });
});

describe('with a DSN', () => {
  const defaultErrorHandler = jest.fn();
  let receiver;

  /** Resolves when Sentry, having flushed its event, passes `error` to the default handler. */
  const throwUnhandledError = (error) =>
    new Promise((resolve) => {
      defaultErrorHandler.mockImplementationOnce(resolve);
      global.ErrorUtils.reportError(error);
    });

  // An envelope has three lines: its header, the item's header and the event.
  const getReceivedEvents = () =>
    receiver.envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));

  beforeAll(async () => {
    receiver = await startSentryReceiver();
    // With __DEV__ set, Sentry also posts each stack trace to Metro.
    global.__DEV__ = false;
    global.fetch = fetchOverHttp;
    global.ErrorUtils.setGlobalHandler(defaultErrorHandler);
    startCrashReporting({ dsn: receiver.dsn, release: 'quarterturn@1.0.0' });
  });

  beforeEach(() => {
    receiver.envelopes = [];
    receiver.isReachable = true;
  });

  afterAll(() => receiver.close());

  it('sends the type and stack trace of an unhandled error', async () => {
    await throwUnhandledError(new RangeError('index out of range'));
    expect(getReceivedEvents()).toMatchObject([
      {
        exception: { values: [{ type: 'RangeError', stacktrace: { frames: expect.any(Array) } }] },
      },
    ]);
  });

  it('sends a render error', async () => {
    reportRenderError(new TypeError('render failed'));
    await Sentry.flush();
    expect(getReceivedEvents()).toMatchObject([{ exception: { values: [{ type: 'TypeError' }] } }]);
  });

  it.each([
    ['message', new Error('secret')],
    ['second message line', new Error('read failed\nCaused by: secret file:///cache/secret.csv')],
    ['cause', new Error('import failed', { cause: new Error('secret') })],
  ])('sends no user content from the %s of an error', async (_, error) => {
    await throwUnhandledError(error);
    expect(receiver.envelopes).toEqual([expect.not.stringContaining('secret')]);
  });

  it('sends no log message', async () => {
    Sentry.captureMessage('log line');
    await Sentry.flush();
    expect(receiver.envelopes).toEqual([]);
  });

  it('logs nothing when Sentry is unreachable', async () => {
    const consoleSpies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method));
    receiver.isReachable = false;
    await throwUnhandledError(new Error('undelivered'));
    expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  it('does not resend an undelivered event', async () => {
    receiver.isReachable = false;
    await throwUnhandledError(new Error('first error'));
    receiver.isReachable = true;
    await throwUnhandledError(new Error('second error'));
    expect(receiver.envelopes).toHaveLength(1);
  });
});

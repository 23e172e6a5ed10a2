import { createApiClient } from '../apiClient';

const api = createApiClient('https://api.example.com/');

const mockResponse = (status, text) =>
  global.fetch.mockResolvedValue({ status, ok: status < 300, json: async () => JSON.parse(text) });

beforeEach(() => {
  global.fetch = jest.fn();
});

afterEach(() => jest.useRealTimers());

it('sends the token as a Bearer header', async () => {
  mockResponse(200, '{}');
  await api.getEntitlement('token-1');
  expect(global.fetch).toHaveBeenCalledWith(
    'https://api.example.com/entitlement',
    expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } }),
  );
});

it('rejects with the code of a 4xx response', async () => {
  mockResponse(400, '{"code":"expiredCode"}');
  await expect(api.verifyCode('ann@example.com', '123456')).rejects.toMatchObject({
    code: 'expiredCode',
  });
});

it.each([
  ['a 5xx response', () => mockResponse(503, '{"code":"serviceUnavailable"}')],
  ['a captive portal page', () => mockResponse(200, '<html>')],
  ['a network failure', () => global.fetch.mockRejectedValue(new TypeError('Network failure'))],
])('rejects with offline on %s', async (_, arrangeFailure) => {
  arrangeFailure();
  await expect(api.getHealth()).rejects.toMatchObject({ code: 'offline' });
});

it.each([
  [7999, false],
  [8000, true],
])('after %i ms, signal.aborted is %s', (elapsedMs, expectedAborted) => {
  jest.useFakeTimers();
  global.fetch.mockReturnValue(new Promise(() => {}));
  api.getHealth();
  jest.advanceTimersByTime(elapsedMs);
  expect(global.fetch.mock.calls[0][1].signal.aborted).toBe(expectedAborted);
});

it('rejects with checkoutUnavailable when baseUrl is not set', async () => {
  await expect(createApiClient(undefined).getHealth()).rejects.toMatchObject({
    code: 'checkoutUnavailable',
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError } from './support/apiClient.js';
import { startTestServer } from './support/testServer.js';

describe('error responses', () => {
  it('name the invalid field', async (context) => {
    const server = await startTestServer(context);
    assert.deepEqual((await server.requestCode('ann')).body, {
      code: 'invalidRequest',
      message: 'email: Enter an email address like name@example.com.',
    });
  });

  it('report an address that the SMTP server rejects as 400', async (context) => {
    const server = await startTestServer(context);
    assertApiError(await server.requestCode('ann@example.invalid'), 400, 'invalidRequest');
  });

  it('report malformed JSON as 400', async (context) => {
    const server = await startTestServer(context);
    const response = await server.sendRequest('POST', '/auth/code', { body: '{' });
    assertApiError(response, 400, 'invalidRequest');
  });

  it('report a malformed path as 400', async (context) => {
    const server = await startTestServer(context);
    assertApiError(await server.sendRequest('GET', '/%zz'), 400, 'invalidRequest');
  });

  it('report a body over 64 KiB as 413', async (context) => {
    const server = await startTestServer(context);
    assertApiError(await server.requestCode('a'.repeat(64 * 1024)), 413, 'bodyTooLarge');
  });

  it('report an unknown route as 404', async (context) => {
    const server = await startTestServer(context);
    assertApiError(await server.sendRequest('GET', '/dev/newest-code'), 404, 'notFound');
  });

  it('omit the message of an unexpected error', async (context) => {
    const verifyReceipt = () => Promise.reject(new TypeError('internal detail'));
    const server = await startTestServer(context, { verifiers: { apple: { verifyReceipt } } });
    const response = await server.postReceipt(await server.signIn(), 'apple', 'receipt');
    assertApiError(response, 500, 'internalError');
    assert.doesNotMatch(response.body.message, /internal detail/);
  });
});

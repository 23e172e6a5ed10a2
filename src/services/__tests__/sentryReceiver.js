import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** The subset of `fetch` that Sentry's transport uses; jest-expo's `fetch` sends no request. */
export const fetchOverHttp = async (url, { method, body }) => {
  const [response] = await once(http.request(url, { method, agent: false }).end(body), 'response');
  response.resume();
  return { status: response.statusCode, headers: new Headers(response.headers) };
};

/** Stores each request body in `envelopes`; resets the connection while `isReachable` is false. */
export const startSentryReceiver = async () => {
  const server = http.createServer(async (request, response) => {
    if (!receiver.isReachable) {
      request.socket.destroy();
      return;
    }
    receiver.envelopes.push(await text(request));
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const receiver = {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    envelopes: [],
    isReachable: true,
    close: () => once(server.close(), 'close'),
  };
  return receiver;
};

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

// Like a real server, the sink rejects a domain that cannot exist (RFC 2606).
const validateRecipient = ({ address }, session, callback) =>
  callback(address.endsWith('.invalid') ? new Error('Unknown recipient domain') : null);

/** Starts an SMTP server on loopback that delivers nothing and keeps each message in `messages`. */
export const startMailSink = async ({ onMessage } = {}) => {
  const messages = [];

  const storeMessage = async (stream, { envelope }) => {
    const source = await text(stream);
    const [, code] = source.match(/^Subject: (\d+)/m);
    const message = { recipient: envelope.rcptTo[0].address, code, source };
    messages.push(message);
    onMessage?.(message);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: validateRecipient,
    onData: (stream, session, callback) => storeMessage(stream, session).then(callback, callback),
  });
  smtpServer.on('error', ({ message }) => console.error(`Mail sink: ${message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    getNewestCode: (email) => messages.findLast(({ recipient }) => recipient === email)?.code,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};

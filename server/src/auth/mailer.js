import { createTransport } from 'nodemailer';
import { ApiError } from '../apiError.js';
import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const SMTP_TIMEOUT_MS = 5000;

const formatCodeMessage = (code) => ({
  subject: `${code} is your Quarterturn sign-in code`,
  text: [
    `Your Quarterturn sign-in code is ${code}.`,
    `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join('\n\n'),
});

const throwMailError = (cause) => {
  const isRecipientRejected = cause.command === 'RCPT TO' && cause.responseCode >= 500;
  throw isRecipientRejected
    ? new ApiError('invalidRequest', 'email: the mail server rejected the address.', { cause })
    : new ApiError('serviceUnavailable', 'The mail server did not accept the message.', { cause });
};

export const createMailer = (smtpUrl, senderAddress) => {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  const sendCode = (email, code) =>
    transport
      .sendMail({ from: senderAddress, to: email, ...formatCodeMessage(code) })
      .catch(throwMailError);

  return { sendCode, close: () => transport.close() };
};

// The app's sign-in form imports this module too, so it depends on zod only and its messages are
// written for users.
import { z } from 'zod';

// RFC 5321 limits an address to 254 characters.
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const SIGN_IN_CODE_LENGTH = 6;
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

/** Parses to the trimmed, lowercase address that identifies a user. */
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

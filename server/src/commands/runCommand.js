import { parseSettings } from '../settings.js';

// Node reports a refused connection to a host with several addresses by code, with no message.
const describeError = ({ message, code, cause }) =>
  cause ? `${message} Cause: ${describeError(cause)}` : message || code;

/** Calls `command(settings)`. On failure, prints the reason and exits with status 1. */
export const runCommand = async (command) => {
  try {
    await command(parseSettings(process.env));
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
};

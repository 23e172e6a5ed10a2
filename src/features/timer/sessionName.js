const MAX_SESSION_NAME_LENGTH = 40;

/** Returns the message to show for an invalid trimmed `name`, or null. */
export const validateSessionName = (name, otherNames) => {
  if (name === '') return 'Enter a name for the session.';
  if (name.length > MAX_SESSION_NAME_LENGTH)
    return `Use ${MAX_SESSION_NAME_LENGTH} characters or fewer.`;
  const isDuplicate = otherNames.some(
    (otherName) => otherName.toLowerCase() === name.toLowerCase(),
  );
  return isDuplicate ? 'Another session already has this name.' : null;
};

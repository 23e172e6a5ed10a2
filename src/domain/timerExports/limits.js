import { ImportError } from './errors';

const MAX_FILE_MB = 50;

// At about 200 bytes a solve, a full history stays within the size limits of import and backup.
export const MAX_STORED_SOLVE_COUNT = 200_000;

// These keep a chunk of solves and the session list under Android's 2 MB for one AsyncStorage row.
export const MAX_SCRAMBLE_LENGTH = 1000;
export const MAX_IMPORTED_SESSION_COUNT = 1000;
export const MAX_IMPORTED_NAME_LENGTH = 100;

export const assertFileSize = (byteCount) => {
  if (byteCount > MAX_FILE_MB * 1_000_000) {
    throw new ImportError(
      `This file is over the ${MAX_FILE_MB} MB limit. Export fewer sessions at a time.`,
    );
  }
};

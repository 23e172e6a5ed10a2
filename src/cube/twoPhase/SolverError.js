/** `code` is 'timeout' or 'cancelled'. */
export class SolverError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'SolverError';
    this.code = code;
  }
}

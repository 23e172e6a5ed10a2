import { ApiError } from './apiError.js';

/** Formats a ZodError as one `path: message` line per issue. */
export const formatIssues = ({ issues }) =>
  issues.map(({ path, message }) => [...path, message].join(': ')).join('\n');

export const parseBody = (schema, request) => {
  const { data, error } = schema.safeParse(request.body);
  if (error) throw new ApiError('invalidRequest', formatIssues(error));
  return data;
};

import { ApiError } from './apiError.js';

const convertToApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('bodyTooLarge', error.message);
  if (error.statusCode < 500) return new ApiError('invalidRequest', error.message);
  return new ApiError('internalError', 'The server failed to handle the request.', {
    cause: error,
  });
};

export const sendErrorResponse = (error, request, reply) => {
  const apiError = convertToApiError(error);
  const { statusCode, code, message } = apiError;
  if (statusCode >= 500) request.log.error(apiError);
  else request.log.info({ code, cause: apiError.cause?.message }, message);
  return reply.code(statusCode).send({ code, message });
};

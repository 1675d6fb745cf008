import { STATUS_CODES } from 'node:http';

export function sendError(reply, statusCode, message = STATUS_CODES[statusCode]) {
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function handleNotFound(request, reply) {
  sendError(reply, 404);
}

/** Responds with the status alone, because an error's message can hold file paths. */
export function handleError(error, request, reply) {
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  if (!isClientError) console.error('%s %s failed:', request.method, request.url, error);
  sendError(reply, isClientError ? error.statusCode : 500);
}

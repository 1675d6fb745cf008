// The data is public, and a plain GET needs no preflight, so one header is all that CORS takes.
export const CORS_HEADERS = { 'access-control-allow-origin': '*' };

export function allowAnyOrigin(request, reply, done) {
  reply.headers(CORS_HEADERS);
  done();
}

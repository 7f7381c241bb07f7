/** A request that brought nothing usable. `kind` is offline, timeout, refused, malformed or cancelled. */
export class RequestError extends Error {
  constructor(kind, details) {
    super(`Request failed: ${kind}`);
    Object.assign(this, { name: 'RequestError', kind }, details);
  }
}

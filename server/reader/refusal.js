/** An error that the caller can act on, with the HTTP status that stands for its cause. */
export const refusal = (statusCode, message, cause) =>
  Object.assign(new Error(message, { cause }), { statusCode });

const HTTP_UNPROCESSABLE_CONTENT = 422;

/** A refusal is final. After any other platform error, the outcome of the request is unknown. */
export function isPlatformRefusal(error) {
  return error.httpStatus === HTTP_UNPROCESSABLE_CONTENT;
}

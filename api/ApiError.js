/** A failed request. `code` is the server's error code, or `timeout` or `unreachable`. */
export class ApiError extends Error {
  constructor({ code, message, ...details }, status = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** True when the server gave no verdict, so the request may or may not have taken effect. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}

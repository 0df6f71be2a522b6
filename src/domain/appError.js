/**
 * An expected failure. `code` is stable and selects the translation
 * `errors.<code>`; `params` fills its placeholders.
 */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} summary Technical English. `params` is appended to it.
   * @param {Object<string, string|number|boolean|null>} [params]
   */
  constructor(code, summary, params = {}) {
    const pairs = Object.entries(params).map(
      ([name, value]) => `${name}=${value}`,
    );
    super(pairs.length > 0 ? `${summary}: ${pairs.join(' ')}` : summary);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

/** @typedef {{code: string, params: Object}} SerializedError */

/**
 * Converts any thrown value to the plain object that Redux and storage hold.
 *
 * @returns {SerializedError}
 */
export const serializeError = error =>
  error instanceof AppError
    ? {code: error.code, params: error.params}
    : {code: 'unexpected', params: {detail: String(error?.message ?? error)}};

const MAX_QUOTED_LENGTH = 40;

/** A file that cannot be imported. `message` is shown to the member and names the cause. */
export class PeriodImportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'PeriodImportError';
    this.code = code;
  }
}

/** Quotes a value from the file for a message, shortened so that it fits on screen. */
export function quoteValue(value) {
  const text = String(value);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

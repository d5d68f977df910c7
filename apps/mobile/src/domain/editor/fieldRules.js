// Each validator returns the message to show beside the field, or undefined for a valid value.

export function validateText(text, { maxLength, isOptional = false }) {
  const excessCount = [...text.trim()].length - maxLength;
  if (excessCount > 0) return `Shorten this to ${maxLength} characters.`;
  return text.trim() === '' && !isOptional ? 'This needs filling in.' : undefined;
}

/** Reads a typed number, with a point or a comma as the decimal separator. NaN when it is none. */
export function parseNumber(text) {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function validateNumber(text, { minimum, maximum }) {
  const number = parseNumber(text);
  const isValid = number >= minimum && number <= maximum;
  return isValid ? undefined : `Enter a number from ${minimum} to ${maximum}.`;
}

export function validateInteger(text, { minimum, maximum }) {
  const isValid = /^\d+$/.test(text.trim()) && !validateNumber(text, { minimum, maximum });
  return isValid ? undefined : `Enter a whole number from ${minimum} to ${maximum}.`;
}

export function validateSelection(values) {
  return values.length === 0 ? 'Choose at least one.' : undefined;
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Trusted HTML, kept in parts so that a document's photos are copied once, by `toString`. */
class Markup {
  constructor(parts) {
    this.parts = parts;
  }

  toString() {
    return this.parts.join('');
  }
}

function toParts(value) {
  if (value instanceof Markup) return value.parts;
  if (Array.isArray(value)) return value.flatMap(toParts);
  if (value === null || value === undefined || value === false) return [];
  return [String(value).replace(/[&<>"']/g, character => ENTITIES[character])];
}

/**
 * A template tag that escapes every value except other markup. Arrays are concatenated; null,
 * undefined and false are omitted.
 */
export function markup(literals, ...values) {
  return new Markup(literals.flatMap((literal, index) => [literal, ...toParts(values[index])]));
}

const NEEDS_ESCAPE = /["\\]/;

function quoted(text: string): string {
  return `"${NEEDS_ESCAPE.test(text) ? text.replace(/["\\]/g, '\\$&') : text}"`;
}

// A batch's rows share their instants, and formatting one is slow.
let lastInstant = { time: NaN, text: '' };

function instantText(instant: Date): string {
  if (instant.getTime() !== lastInstant.time) {
    lastInstant = { time: instant.getTime(), text: instant.toISOString() };
  }
  return lastInstant.text;
}

function element(value: unknown): string {
  if (value === null || value === undefined) {
    return 'NULL';
  }
  if (typeof value === 'number') {
    return String(value);
  }
  return value instanceof Date ? instantText(value) : quoted(String(value));
}

/** A PostgreSQL array. The driver's own encoder takes about twice as long. */
export function arrayLiteral(values: readonly unknown[]): string {
  return `{${values.map(element).join()}}`;
}

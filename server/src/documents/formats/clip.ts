const graphemes = new Intl.Segmenter();

/** The start of a text that fits both limits, never cut inside a letter or an emoji. */
export function clip(
  text: string,
  maxLength: number,
  maxBytes = Infinity,
): string {
  const { read } = new TextEncoder().encodeInto(
    text,
    new Uint8Array(Math.min(maxBytes, Buffer.byteLength(text))),
  );
  const end = Math.min(read, maxLength);
  if (end === text.length) {
    return text;
  }
  const firstLeftOut = graphemes.segment(text).containing(end);
  return text.slice(0, firstLeftOut?.index).trimEnd();
}

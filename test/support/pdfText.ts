import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A PDF's text in drawing order, with its line breaks. Every kind of space reads as a plain one. */
export async function pdfText(buffer: Uint8Array): Promise<string> {
  const pdf = await getDocument({ data: new Uint8Array(buffer) }).promise;
  let text = '';
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item) {
        text += item.hasEOL ? `${item.str}\n` : item.str;
      }
    }
    text += '\n';
  }
  await pdf.destroy();
  return text.replace(/[^\S\n]+/g, ' ');
}

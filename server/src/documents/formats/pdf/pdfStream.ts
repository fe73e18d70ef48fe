import { Readable } from 'node:stream';
import { LOCALES, type Language } from '@galet/contract/language';
import PDFDocument from 'pdfkit';
import { giveWay } from '../../../time/turns';
import { Sheet } from './Sheet';

/** Draws a document. At each `yield`, finished pages leave and other requests get their turn. */
type Steps = Generator<void, void> | AsyncGenerator<void, void>;

async function* render(
  title: string,
  language: Language,
  compose: (sheet: Sheet) => Steps,
): AsyncGenerator<Buffer | string> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    pdfVersion: '1.4',
    lang: LOCALES[language],
    displayTitle: true,
    info: { Title: title, Author: 'Galet', Creator: 'Galet' },
    // No default font to load, and no cache that would grow with every new word.
    font: '',
    fontLayoutCache: false,
  });
  const steps = compose(new Sheet(pdf));
  try {
    while (!(await steps.next()).done) {
      const finished = pdf.read();
      if (finished) {
        yield finished;
      }
      await giveWay();
    }
  } finally {
    await steps.return();
  }
  await giveWay();
  pdf.flushPages();
  await giveWay();
  pdf.end();
  yield* pdf;
}

export function pdfStream(
  title: string,
  language: Language,
  compose: (sheet: Sheet) => Steps,
): Readable {
  return Readable.from(render(title, language, compose), { objectMode: false });
}

import type { Font } from 'fontkit';
import { printable } from './fonts';
import { COLOURS, PAGE, type TextStyle } from './theme';

declare global {
  namespace PDFKit.Mixins {
    /** pdfkit takes a parsed font, which its published types leave out. */
    interface PDFFont {
      font(parsed: Font, size: number): this;
    }
  }
}

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

interface Drawing {
  paths: readonly string[];
  /** The side of the square that the paths are drawn in. */
  size: number;
}

export const FULL_WIDTH: Column = { x: PAGE.left, width: PAGE.width };

type TextOptions = PDFKit.Mixins.TextOptions;

const ONE_LINE: TextOptions = { baseline: 'alphabetic', lineBreak: false };
const TABULAR: TextOptions = { ...ONE_LINE, features: ['tnum'] };
const CAP_HEIGHT = 0.7;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

/** A text measured for its column, so that room can be found before it is drawn. */
interface TextBlock {
  height: number;
  draw(top: number): void;
}

/** The few strokes that every document is drawn with. */
export class Sheet {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  addPage(): void {
    this.pdf.addPage();
  }

  measure(written: string, style: TextStyle, column: Column): TextBlock {
    const { pdf } = this;
    const { size, leading, colour } = style;
    const { x, width, align = 'left' } = column;
    const { font, text } = printable(written, style.weight);
    const slack = width - pdf.font(font, size).widthOfString(text);
    // Wrapping shapes every word once more, so a text that fits goes without.
    const wraps = slack < 0 || text.includes('\n');
    const lineGap = leading - pdf.currentLineHeight(true);
    const layout: TextOptions = wraps
      ? { baseline: 'alphabetic', width, align, lineGap }
      : ONE_LINE;
    const left = wraps ? x : x + slack * SHARE_OF_SLACK[align];
    return {
      height: wraps ? pdf.heightOfString(text, layout) : leading,
      draw: top => {
        pdf.font(font, size).fillColor(colour);
        pdf.text(text, left, baselineOf(style, top), layout);
      },
    };
  }

  /** Writes a text, wrapped to its column, and returns where it ends. */
  write(text: string, style: TextStyle, column: Column, top: number): number {
    const block = this.measure(text, style, column);
    block.draw(top);
    return top + block.height;
  }

  /** Writes an amount or a code, which must never wrap: it shrinks to fit instead. */
  figure(written: string, style: TextStyle, column: Column, top: number): void {
    const { pdf } = this;
    const { x, width, align = 'left' } = column;
    const { font, text } = printable(written, style.weight);
    const natural = pdf.font(font, style.size).widthOfString(text, TABULAR);
    const left = x + Math.max(0, width - natural) * SHARE_OF_SLACK[align];
    pdf
      .fontSize(style.size * Math.min(1, width / natural))
      .fillColor(style.colour)
      .text(text, left, baselineOf(style, top), TABULAR);
  }

  rule(y: number, column = FULL_WIDTH): void {
    this.pdf
      .moveTo(column.x, y)
      .lineTo(column.x + column.width, y)
      .lineWidth(0.6)
      .stroke(COLOURS.border);
  }

  panel(
    { x, width }: Column,
    top: number,
    height: number,
    colour: string = COLOURS.panel,
  ): void {
    const radius = Math.min(12, height / 5);
    this.pdf.roundedRect(x, top, width, height, radius).fill(colour);
  }

  draw(drawing: Drawing, colour: string, column: Column, top: number): void {
    const { pdf } = this;
    pdf.save();
    pdf.translate(column.x, top).scale(column.width / drawing.size);
    drawing.paths.forEach(path => pdf.path(path));
    pdf.fill(colour).restore();
  }
}

/** Centres capitals in the line, whichever font prints them. */
function baselineOf({ size, leading }: TextStyle, top: number): number {
  return top + (leading + size * CAP_HEIGHT) / 2;
}

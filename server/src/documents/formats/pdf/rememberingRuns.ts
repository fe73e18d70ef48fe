import type { GlyphRun } from 'fontkit';

type Run = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;
type Shaper = (text: string, features?: string[]) => Run;

const REMEMBERED_RUNS = 64;

/** pdfkit scales a run's positions in place, so each use needs its own. */
class RunCopy implements Run {
  readonly glyphs: Run['glyphs'];
  readonly positions: Run['positions'];

  constructor({ glyphs, positions }: Run) {
    this.glyphs = glyphs;
    this.positions = positions.map(
      ({ xAdvance, yAdvance, xOffset, yOffset }) => ({
        xAdvance,
        yAdvance,
        xOffset,
        yOffset,
      }),
    );
  }

  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

/**
 * pdfkit shapes a text four times to place and draw it. Its own cache has no
 * bound and skips tabular figures, so fonts remember their latest runs instead.
 */
export function rememberingRuns(shape: Shaper): Shaper {
  let runs = new Map<string, Run>();
  return (text, features) => {
    const key = `${features}:${text}`;
    const run = runs.get(key) ?? shape(text, features);
    if (runs.size === REMEMBERED_RUNS) {
      runs = new Map();
    }
    runs.set(key, run);
    return new RunCopy(run);
  };
}

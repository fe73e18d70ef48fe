import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { statementCsv } from '@galet/server/documents/formats/statementCsv';
import { statementOfx } from '@galet/server/documents/formats/statementOfx';
import { statementPdf } from '@galet/server/documents/formats/statementPdf';
import { describe, expect, it } from 'vitest';
import { manyLines, statement } from './samples';

function endlessLines() {
  const source = { pagesRead: 0, released: false, lines: pages() };
  async function* pages() {
    try {
      for (;;) {
        source.pagesRead += 1;
        yield manyLines(10);
      }
    } finally {
      source.released = true;
    }
  }
  return source;
}

async function turns(count: number) {
  for (let turn = 0; turn < count; turn++) {
    await setImmediate();
  }
}

describe.each([
  ['PDF', statementPdf],
  ['CSV', statementCsv],
  ['OFX', statementOfx],
])('a statement streamed as %s', (_format, write) => {
  it('waits for a reader that has stalled', async () => {
    const source = endlessLines();
    const stream = write(statement([], { lines: source.lines }));
    stream.read(0);
    while (stream.readableLength < stream.readableHighWaterMark) {
      await turns(1);
    }
    const { pagesRead } = source;
    await turns(200);
    expect(source.pagesRead).toBe(pagesRead);
    stream.destroy();
  });

  it('releases its source when the reader leaves', async () => {
    const source = endlessLines();
    const stream = write(statement([], { lines: source.lines })).resume();
    while (source.pagesRead < 2) {
      await turns(1);
    }
    await once(stream.destroy(), 'close');
    expect(source.released).toBe(true);
  });

  it('fails with its source instead of ending short', async () => {
    async function* failing() {
      yield manyLines(3);
      throw new Error('connection lost');
    }
    await expect(
      buffer(write(statement([], { lines: failing() }))),
    ).rejects.toThrow('connection lost');
  });

  it('lets other work run in the middle of a page of lines', async () => {
    const events: string[] = [];
    async function* onePage() {
      void turns(2).then(() => events.push('other work'));
      yield manyLines(150);
      events.push('page written');
    }
    await buffer(write(statement([], { lines: onePage() })));
    expect(events).toEqual(['other work', 'page written']);
  });
});

import { epcPayload } from '@galet/server/documents/formats/epcPayload';
import { qrCode } from '@galet/server/documents/formats/qrCode';
import fc from 'fast-check';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { holder } from './samples';

const ACCOUNT = `BCD\n002\n1\nSCT\nGALTFRP2\n${holder.name}\n${holder.iban}`;

describe('an EPC payload', () => {
  it.each([
    [{}, ''],
    [{ amountCents: 1 }, '\nEUR0.01'],
    [{ label: 'Dîner' }, '\n\n\n\nDîner'],
    [{ amountCents: 1234_50, label: 'a\nb' }, '\nEUR1234.50\n\n\na b'],
  ])('puts %j on its own lines and ends there', (request, rest) => {
    expect(epcPayload(holder, request)).toBe(ACCOUNT + rest);
  });

  it('shortens the label, not the name, when bytes run short', () => {
    const name = '王'.repeat(70);
    const payload = epcPayload({ ...holder, name }, { label: '🇫🇷'.repeat(30) });
    expect(payload.split('\n')[5]).toBe(name);
    expect(payload.split('\n')[10]).toBe('🇫🇷'.repeat(8));
  });

  it('keeps its size and its shape whatever the texts hold', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 150, size: 'max' });
    fc.assert(
      fc.property(anyText, anyText, (name, label) => {
        const payload = epcPayload(
          { ...holder, name },
          { amountCents: 999_999_999_99, label },
        );
        const bytes = Buffer.from(payload);
        expect(bytes.length).toBeLessThanOrEqual(331);
        expect(bytes.toString()).toBe(payload);
        expect(payload.split('\n').slice(6, 8)).toEqual([
          holder.iban,
          'EUR999999999.99',
        ]);
      }),
      { seed: 69 },
    );
  });
});

describe('a QR code', () => {
  const pixels = (image: Buffer) =>
    sharp(image).flatten({ background: 'white' }).greyscale().raw().toBuffer();

  it('fills the same squares as the reference picture, quiet zone included', async () => {
    const { size, path } = qrCode(ACCOUNT);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><path d="${path}"/></svg>`;
    const reference = await QRCode.toBuffer(
      [{ mode: 'byte', data: Buffer.from(ACCOUNT) }],
      {
        errorCorrectionLevel: 'M',
        scale: 1,
        margin: 4,
      },
    );
    expect(await pixels(Buffer.from(svg))).toEqual(await pixels(reference));
  });

  it('holds the longest EPC payload in version 13, the largest allowed', () => {
    expect(qrCode('a'.repeat(331)).size).toBe(69 + 2 * 4);
  });
});

import type { QrCode } from '@galet/contract/api';
import QRCode from 'qrcode';

const QUIET_ZONE = 4;

export function qrCode(payload: string): QrCode {
  // One byte segment: searching for a tighter mix of modes costs more time than it saves room.
  const { size, data } = QRCode.create(
    [{ mode: 'byte', data: Buffer.from(payload) }],
    { errorCorrectionLevel: 'M' },
  ).modules;

  let path = `M${QUIET_ZONE} ${QUIET_ZONE}`;
  let pen = { x: 0, y: 0 };
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    for (const { index: x, 0: run } of row.matchAll(/1+/g)) {
      path += `m${x - pen.x} ${y - pen.y}h${run.length}v1h-${run.length}z`;
      pen = { x, y };
    }
  }
  return { payload, size: size + 2 * QUIET_ZONE, path };
}

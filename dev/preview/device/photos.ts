import type { PhotoResult, Photos } from '../../../src/device/Device';
import { controls } from '../controls';

const PORTRAIT =
  'M0 -70a60 70 0 1 0 0.1 0ZM-130 230c0-110 60-140 130-140s130 30 130 140Z';

function picked(file: Blob | null | undefined): PhotoResult {
  return file
    ? { status: 'picked', photo: { uri: URL.createObjectURL(file), file } }
    : { status: 'cancelled' };
}

/** A drawn specimen: a face for the front camera, an ID card for the back. */
function drawSpecimen(camera: 'front' | 'back'): Promise<Blob> {
  const canvas = new OffscreenCanvas(960, 600);
  const pen = canvas.getContext('2d');
  if (pen) {
    pen.fillStyle = '#DBEAFE';
    pen.fillRect(0, 0, 960, 600);
    pen.fillStyle = '#1E5BAC';
    if (camera === 'back') {
      pen.font = '56px Figtree-Bold';
      pen.fillText('SPECIMEN', 460, 200);
      [400, 300, 360].forEach((width, line) =>
        pen.fillRect(460, 270 + line * 70, width, 22),
      );
      pen.setTransform(1, 0, 0, 1, 240, 220);
    } else {
      pen.setTransform(1.7, 0, 0, 1.7, 480, 210);
    }
    pen.fill(new Path2D(PORTRAIT));
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export const photos: Photos = {
  take: async camera =>
    controls.get().camera === 'denied'
      ? { status: 'denied' }
      : picked(await drawSpecimen(camera)),

  pickFromGallery: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/jpeg,image/png';
      input.onchange = () => resolve(picked(input.files?.[0]));
      input.oncancel = () => resolve(picked(null));
      input.click();
    }),
};

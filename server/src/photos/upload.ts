import { hash } from 'node:crypto';
import type { FastifyError, FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { ROUTES } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';
import { LIMITS } from '../limits';
import type { CleanPhoto } from './photos';

const KINDS = ROUTES['POST /kyc/documents'].upload;
const JPEG_OR_PNG = /^(ffd8ff|89504e47)/;
const LONGEST_SIDE = 2000;
const MEGABYTES = TERMS.photoMaxBytes / 2 ** 20;

// One thread and no cache: photos are rare, and must not crowd out payments.
sharp.concurrency(1);
sharp.cache(false);

const refuse = refusals({
  photos_missing: {
    status: 400,
    en: 'Send both photos together: your ID and your selfie.',
    fr: 'Envoyez les deux photos ensemble : votre pièce d’identité et votre selfie.',
  },
  photo_too_large: {
    status: 413,
    en: `A photo can weigh ${MEGABYTES} MB at most.`,
    fr: `Une photo peut peser ${MEGABYTES} Mo au plus.`,
  },
  photo_unreadable: (field: string) => ({
    status: 422,
    field,
    en: `We could not read this photo. Send a JPEG or a PNG of ${LIMITS.photoPixels / 1e6} megapixels at most.`,
    fr: `Cette photo est illisible. Envoyez un JPEG ou un PNG de ${LIMITS.photoPixels / 1e6} mégapixels au plus.`,
  }),
});

/** As JSON it is its files' digests, which is what an idempotency key is held to. */
export class Upload extends Map<string, Buffer> {
  toJSON(): string[] {
    return KINDS.map(kind => hash('sha256', this.get(kind) ?? ''));
  }
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const files = new Upload();
  try {
    for await (const part of request.files({
      limits: { files: KINDS.length, fields: 0, fileSize: TERMS.photoMaxBytes },
    })) {
      files.set(part.fieldname, await part.toBuffer());
    }
  } catch (error) {
    throw refuse(
      (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE'
        ? 'photo_too_large'
        : 'photos_missing',
    );
  }
  return files;
}

/** Encoding it afresh, upright, leaves every piece of metadata behind. */
async function reencode(bytes: Buffer): Promise<Buffer | null> {
  if (!JPEG_OR_PNG.test(bytes.toString('hex', 0, 4))) {
    return null;
  }
  return sharp(bytes, {
    limitInputPixels: LIMITS.photoPixels,
    autoOrient: true,
    failOn: 'error',
  })
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => null);
}

export async function cleanPhotos(files: Upload): Promise<CleanPhoto[]> {
  const photos: CleanPhoto[] = [];
  for (const kind of KINDS) {
    const bytes = files.get(kind);
    if (!bytes) {
      throw refuse('photos_missing');
    }
    const jpeg = await reencode(bytes);
    if (!jpeg) {
      throw refuse('photo_unreadable', kind);
    }
    photos.push({ kind, jpeg });
  }
  return photos;
}

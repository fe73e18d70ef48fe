import sharp from 'sharp';
import type { Identity } from '@galet/contract/api';
import type { PlanCode } from '@galet/contract/plans';
import type { Caller } from './Caller';

function portrait(x: number, y: number, size: number): string {
  return `<g transform="translate(${x} ${y}) scale(${size / 100})" fill="#8FA6C8">
    <circle cx="50" cy="36" r="20"/><path d="M12 100a38 36 0 0 1 76 0z"/></g>`;
}

function picture(
  width: number,
  height: number,
  shapes: string,
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#DBEAFE"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const TEXT_LINES = [300, 220, 260, 180].map(
  (width, line) =>
    `<rect x="280" y="${130 + line * 52}" width="${width}" height="18" rx="9" fill="#B6C6DE"/>`,
);

export const SAMPLE_PHOTOS = {
  idPhoto: await picture(
    640,
    400,
    `<rect width="640" height="70" fill="#1E5BAC"/>${portrait(40, 120, 200)}${TEXT_LINES.join('')}`,
  ),
  selfie: await picture(400, 400, portrait(20, 40, 360)),
};

export function sampleIdentity(
  details: Partial<Identity> & Pick<Identity, 'phone'>,
): Identity {
  return {
    firstName: 'Alex',
    lastName: 'Martin',
    birthDate: '1991-04-17',
    nationality: 'FR',
    residence: {
      street: '12 rue des Galets',
      postalCode: '44000',
      city: 'Nantes',
      country: 'FR',
    },
    ...details,
  };
}

/** Steps 1 to 5, as the app takes them. Gives the applicant's id, and leaves the caller signed in. */
export async function fillApplication(
  caller: Caller,
  plan: PlanCode,
  identity: Identity,
  readSmsCode: (phone: string) => Promise<string>,
): Promise<string> {
  const { token, application } = await caller.call('POST /applications', {
    body: { plan },
  });
  caller.token = token;
  await caller.call('PUT /application/identity', { body: identity });
  await caller.call('POST /application/phone', {
    body: { code: await readSmsCode(identity.phone) },
  });
  await caller.call('POST /kyc/documents', { files: SAMPLE_PHOTOS });
  await caller.call('POST /application/consent', {
    body: await caller.call('GET /consent'),
  });
  await caller.register('POST /application/passkey-options');
  return application.id;
}

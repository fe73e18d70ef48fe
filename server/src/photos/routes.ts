import { APPLICANT, RECOVERING, REVIEWER } from '../http/access';
import { command } from '../http/command';
import { countUse } from '../http/rates';
import { query, type Route } from '../http/route';
import { addApplicationPhotos } from '../onboarding/steps';
import { addRecoveryPhotos } from '../recovery/recovery';
import { logStaffAction } from '../staff/log';
import { openPhoto } from './photos';
import { readUploadedPhotos } from './upload';

export const photoRoutes: Route[] = [
  command('POST /kyc/documents', {
    access: [...APPLICANT, ...RECOVERING],
    async prepare(bank, { userId, request }) {
      await countUse(bank, 'uploadsByLogin', userId);
      return readUploadedPhotos(request);
    },
    run: (tx, { userId, session }, photos) =>
      (session.role === 'recovering'
        ? addRecoveryPhotos
        : addApplicationPhotos)(tx, userId, photos),
  }),
  query('GET /staff/photos/:id', {
    access: REVIEWER,
    async run(bank, { userId, params }) {
      const { loginId, jpeg } = await openPhoto(bank, params.id);
      await logStaffAction(bank, userId, 'view_document', loginId);
      return { type: 'image/jpeg', content: jpeg };
    },
  }),
];

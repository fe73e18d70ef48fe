import { APPLICANT, RECOVERING, REVIEWER } from '../http/access';
import { command } from '../http/command';
import { countUse } from '../http/rates';
import { query, type Route } from '../http/route';
import { draftAt } from '../onboarding/application';
import { addApplicationPhotos } from '../onboarding/steps';
import { addRecoveryPhotos } from '../recovery/recovery';
import { logStaffAction } from '../staff/log';
import { openPhoto } from './photos';
import { cleanPhotos, readUpload, type Upload } from './upload';

export const photoRoutes: Route[] = [
  command('POST /kyc/documents', {
    access: [...APPLICANT, ...RECOVERING],
    readBody: readUpload,
    async prepare(bank, { userId, session, request }) {
      // Decoding is costly, so it waits for a proved phone; a recovery starts with one.
      if (session.role !== 'recovering') {
        await draftAt(bank, userId, 'documents');
      }
      await countUse(bank, 'uploadsByLogin', userId);
      return cleanPhotos(request.body as Upload);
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

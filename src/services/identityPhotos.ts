import { defineMutation } from './define';

export const uploadIdentityPhotos = {
  draft: defineMutation('POST /kyc/documents', ['application'], {
    caller: 'draft',
  }),
  recovery: defineMutation('POST /kyc/documents', ['application'], {
    caller: 'recovery',
  }),
};

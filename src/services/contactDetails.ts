import { defineMutation } from './define';

type Texting = `POST /${'me' | 'recovery'}/phone-code`;

export const textCode = {
  change: defineMutation<Texting>('POST /me/phone-code'),
  recovery: defineMutation<Texting>('POST /recovery/phone-code', [], {
    caller: 'nobody',
  }),
};
export const changePhone = defineMutation('PUT /me/phone', ['profile']);
export const changeAddress = defineMutation('PUT /me/address', ['profile']);

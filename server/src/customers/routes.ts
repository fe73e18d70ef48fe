import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { checkCode, countSms, sendCode } from '../sms/codes';
import { changeAddress, changePhone, newPhoneProof } from './contactDetails';
import { profileOf, requireFreePhone, updateCustomer } from './customers';

export const customerRoutes: Route[] = [
  query('GET /me', {
    access: CUSTOMER,
    run: (bank, { userId }) => profileOf(bank, userId),
  }),
  command('PATCH /me', {
    access: CUSTOMER,
    async run(tx, { userId, body }) {
      await updateCustomer(tx, userId, body);
      return profileOf(tx, userId);
    },
  }),
  command('PUT /me/address', {
    access: CUSTOMER,
    run: (tx, { userId, body }) => changeAddress(tx, userId, body),
  }),
  command('POST /me/phone-code', {
    access: CUSTOMER,
    async prepare(bank, { userId, body }) {
      const proof = await newPhoneProof(bank, userId, body.phone);
      await countSms(bank, proof.phone, userId);
      return proof;
    },
    run: (tx, { language }, proof) => sendCode(tx, proof, language),
  }),
  command('PUT /me/phone', {
    access: CUSTOMER,
    async prepare(bank, { userId, body }) {
      const proof = await newPhoneProof(bank, userId, body.phone);
      await checkCode(bank, proof, body.code);
      return proof;
    },
    async check(tx, { userId }, proof) {
      await requireFreePhone(tx, proof.phone, userId);
      return proof;
    },
    passkey: ({ phone }) => ({
      en: 'Change your phone number',
      fr: 'Changer de numéro de téléphone',
      details: [[{ en: 'New number', fr: 'Nouveau numéro' }, phone]],
    }),
    run: (tx, { userId }, proof) => changePhone(tx, userId, proof),
  }),
];

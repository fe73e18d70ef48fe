import { refusals } from '../http/Refusal';

export const refuse = refusals({
  invalid_phone: {
    status: 422,
    field: 'phone',
    en: 'This is not a mobile number. For another country’s, start with its code, such as +32.',
    fr: 'Ce n’est pas un numéro de mobile. Pour un autre pays, commencez par son indicatif, par exemple +32.',
  },
  wrong_code: (triesLeft: number) => ({
    status: 422,
    field: 'code',
    en: `This code is wrong. Tries left: ${triesLeft}.`,
    fr: `Ce code est incorrect. Essais restants : ${triesLeft}.`,
  }),
  code_expired: {
    status: 422,
    field: 'code',
    en: 'This code no longer works. Ask for a new one.',
    fr: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  },
});

import type { TestCustomer } from '../../support/TestCustomer';

export function say(customer: TestCustomer, text: string, language = 'en') {
  return customer.call('POST /assistant/messages', {
    body: { text },
    headers: { 'accept-language': language },
  });
}

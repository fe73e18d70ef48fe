import type { Decision } from '@galet/contract/api';
import type { ListedCustomer } from '../../../dev/sandbox/schemas';
import type { Bank } from './Bank';
import type { Phone } from './Phone';

let applicants = 0;

/** Someone who goes through onboarding, one step a method. */
export class Applicant {
  readonly #bank;
  readonly #phone;
  readonly #firstName;
  readonly #number = `06 12 34 10 ${10 + applicants++}`;

  constructor(bank: Bank, phone: Phone, firstName: string) {
    this.#bank = bank;
    this.#phone = phone;
    this.#firstName = firstName;
  }

  async chooseBasic() {
    await this.#phone.tap('Open account');
    await this.#phone.tap('Continue with Basic');
  }

  typeIdentity() {
    return this.#phone.fill({
      'First name': this.#firstName,
      'Last name': 'N’Diaye-Lefèvre',
      'Date of birth': '7.3.1994',
      'Street address': '12 rue des Galets',
      Postcode: '76600',
      City: 'Le Havre',
      'Mobile number': this.#number,
    });
  }

  async provePhone() {
    await this.#phone.sees('Check your texts');
    await this.#phone.fill({
      'Code from the text': await this.#bank.lastSmsCode(),
    });
  }

  async sendPhotos() {
    await this.#phone.tap('Take photo, Your ID');
    await this.#phone.tap('Take photo, A selfie');
    await this.#phone.tap('Send the photos');
  }

  async agree() {
    await this.#phone.page.getByRole('checkbox').click();
    await this.#phone.tap('Continue');
  }

  async reachPhotos() {
    await this.chooseBasic();
    await this.typeIdentity();
    await this.#phone.tap('Continue');
    await this.provePhone();
    await this.#phone.sees('Step 3 of 6');
  }

  async reachDeposit() {
    await this.reachPhotos();
    await this.sendPhotos();
    await this.agree();
    await this.#phone.tap('Create my passkey');
    await this.#phone.sees('Step 6 of 6');
  }

  async reachPending() {
    await this.reachDeposit();
    await this.#phone.tap('Finish without a deposit');
    await this.#phone.sees('Pending');
  }

  async receive(decision: Decision) {
    const { sandbox } = this.#bank;
    const { items } = await sandbox.get<{ items: ListedCustomer[] }>(
      '/customers',
    );
    const { id } = items.find(
      ({ name, kycStatus }) =>
        kycStatus === 'pending' && name.startsWith(this.#firstName),
    )!;
    await sandbox.post(`/reviews/${id}/decision`, decision);
  }
}

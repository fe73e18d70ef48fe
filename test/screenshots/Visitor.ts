import { EventEmitter, once } from 'node:events';
import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Page,
  type Request,
} from '@playwright/test';
import type { Language } from '@galet/contract/language';
import type { PlanCode } from '@galet/contract/plans';
import { PEOPLE } from '../../dev/demo/people';
import type { ListedCustomer } from '../../dev/sandbox/schemas';
import en from '../../src/i18n/locales/en.json' with { type: 'json' };
import fr from '../../src/i18n/locales/fr.json' with { type: 'json' };
import { Bank } from '../journeys/support/Bank';
import { Phone } from '../journeys/support/Phone';
import { becomeStill } from './inPage';

type KeysOf<Words> = {
  [Name in keyof Words & string]: Words[Name] extends string
    ? Name
    : `${Name}.${KeysOf<Words[Name]>}`;
}[keyof Words & string];
export type Key = KeysOf<typeof en>;

/** A tap on the control that starts with a key's words or matches a pattern, or anything else. */
export type Step = Key | RegExp | ((visitor: Visitor) => Promise<unknown>);

/** The demo customer of a plan, a customer with no history, or someone signed out. */
export type Who = PlanCode | 'newcomer' | 'nobody';

const PATIENCE_MS = 10_000;
const LOCALES = { en: 'en-IE', fr: 'fr-FR' };

/** Finds its way through the app in either language. */
export class Visitor extends Phone {
  readonly bank = new Bank(process.env.DEMO_BANK_URL!);
  readonly language;
  readonly #awaited = new Set<Request>();
  readonly #outage = new EventEmitter();

  constructor(page: Page, language: Language) {
    super(page);
    this.language = language;
    page.on('request', request => {
      if (!request.url().endsWith('/events')) {
        this.#awaited.add(request);
      }
    });
    page.on('requestfinished', request => this.#awaited.delete(request));
    page.on('requestfailed', request => this.#awaited.delete(request));
  }

  static async arrive(
    browser: Browser,
    language: Language,
    settings?: BrowserContextOptions,
  ) {
    const baseURL = process.env.DEMO_BANK_URL;
    const page = await browser.newPage({
      baseURL,
      locale: LOCALES[language],
      viewport: { width: 390, height: 844 },
      reducedMotion: 'reduce',
      ...settings,
    });
    page.setDefaultTimeout(PATIENCE_MS);
    return new Visitor(page, language);
  }

  /** A key's words, whatever fills their blanks. */
  words(key: Key) {
    const text = key
      .split('.')
      .reduce<unknown>(
        (words, name) => Reflect.get(words as object, name),
        { en, fr }[this.language],
      );
    const pattern = String(text)
      .replace(/[.?()+]/g, '\\$&')
      .replace(/\{\{.*?\}\}/g, '.+')
      .replace(/\s/g, '\\s');
    return new RegExp(`^${pattern}(?![a-z])`);
  }

  /** Wipes the phone, which is far quicker than opening another. */
  async startAfresh() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.goto('about:blank');
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('Storage.clearDataForOrigin', {
      origin: this.bank.url,
      storageTypes: 'local_storage',
    });
    await devtools.detach();
  }

  async enterAs(who: Who) {
    const customer = await this.#customerFor(who);
    this.#awaited.clear();
    await this.page.goto(customer ? `/?customer=${customer.id}` : '/');
    await this.page.locator('#phone h1').waitFor();
  }

  async follow(steps: Step[]) {
    for (const step of steps) {
      await this.#settle();
      await (typeof step === 'function'
        ? step(this)
        : this.#control(step).click());
    }
    await this.#settle();
  }

  /** Leaves a read unanswered. */
  stall(path: RegExp) {
    const failing = once(this.#outage, 'begin');
    return this.page.route(
      ({ pathname }) => path.test(pathname),
      async route => {
        this.#awaited.delete(route.request());
        await failing;
        await route.fulfill({ status: 500 });
      },
    );
  }

  async failStalled() {
    this.#outage.emit('begin');
  }

  #control(step: Key | RegExp) {
    const name = typeof step === 'string' ? this.words(step) : step;
    const front = this.page.locator('#phone, [aria-modal]').last();
    const roles = String(step).startsWith('tabs.')
      ? (['tab'] as const)
      : (['button', 'radio', 'switch', 'checkbox'] as const);
    return roles
      .map(role => front.getByRole(role, { name }))
      .reduce((one, other) => one.or(other))
      .first();
  }

  async #settle() {
    await expect(async () => {
      const before = this.#awaited.size;
      await this.page.evaluate(becomeStill);
      expect(before + this.#awaited.size).toBe(0);
    }).toPass({ intervals: [0], timeout: PATIENCE_MS });
  }

  async #customerFor(who: Who) {
    if (who === 'newcomer') {
      return this.bank.openCustomer();
    }
    const { items } = await this.bank.sandbox.get<{ items: ListedCustomer[] }>(
      '/customers',
    );
    const persona = PEOPLE.find(({ plan }) => plan === who);
    return (
      persona &&
      items.find(
        ({ name }) => name === `${persona.firstName} ${persona.lastName}`,
      )
    );
  }
}

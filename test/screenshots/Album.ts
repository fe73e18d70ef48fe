import { mkdir, rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { LANGUAGES } from '@galet/contract/language';
import { becomeStill, findSpoiltText, hiddenHeight, scaleText } from './inPage';
import type { Visitor } from './Visitor';

const USUAL = { name: '390', width: 390, height: 844, textScale: 1 };
const FORMATS = [
  USUAL,
  { name: '320', width: 320, height: 640, textScale: 1 },
  { ...USUAL, name: 'large-text', textScale: 2 },
];
const MAX_HEIGHT = 2400;

async function reshape(page: Page, { width, height, textScale }: typeof USUAL) {
  await page.setViewportSize({ width, height });
  // A taller list draws more rows, which have to be there to be scaled.
  await page.evaluate(becomeStill);
  if (await page.evaluate(scaleText, textScale)) {
    await page.evaluate(becomeStill);
  }
}

/** The pictures of one screen, and what is wrong in them. */
export class Album {
  readonly flaws: string[] = [];
  readonly #folder;
  readonly #states = new Set<string>();

  constructor(screen: string) {
    this.#folder = `screenshots/${screen}`;
  }

  async clear() {
    await rm(this.#folder, { recursive: true, force: true });
    await mkdir(this.#folder, { recursive: true });
  }

  /** Takes what the visitor sees in every format, each at the height of its content. */
  async add(state: string, visitor: Visitor) {
    const { page, language } = visitor;
    this.#states.add(state);
    // Roles, labels and colours are the same in every language.
    if (language === 'en') {
      this.#note(state, await visitor.findViolations());
    }
    for (const format of FORMATS) {
      const name = `${state}-${language}-${format.name}`;
      await reshape(page, format);
      const hidden = await page.evaluate(hiddenHeight);
      if (hidden > 0) {
        const height = Math.min(format.height + hidden, MAX_HEIGHT);
        await reshape(page, { ...format, height });
      }
      this.#note(name, await page.evaluate(findSpoiltText));
      await page.screenshot({
        path: `${this.#folder}/${name}.jpg`,
        quality: 90,
      });
    }
    await reshape(page, USUAL);
  }

  /** One row a state. */
  async drawContactSheet(page: Page) {
    const figures = [...this.#states]
      .flatMap(state => LANGUAGES.map(language => `${state}-${language}`))
      .flatMap(row => FORMATS.map(({ name }) => `${row}-${name}`))
      .map(name => `<div><p>${name}</p><img src="${name}.jpg"></div>`);
    const sheet = `${this.#folder}/index.html`;
    await writeFile(
      sheet,
      `<!doctype html>
      <body style="display: grid; grid: auto-flow / repeat(${LANGUAGES.length * FORMATS.length}, auto);
        gap: 0 24px; width: max-content; margin: 24px;
        background: #334155; color: white; font: 20px sans-serif">${figures.join('')}`,
    );
    await page.goto(pathToFileURL(sheet).href);
    await page.screenshot({ path: `${this.#folder}.jpg`, fullPage: true });
  }

  #note(picture: string, flaws: string[]) {
    this.flaws.push(...new Set(flaws.map(flaw => `${picture}: ${flaw}`)));
  }
}

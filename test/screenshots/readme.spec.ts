import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { SCREENS } from './screens';
import { type } from './steps';
import { Visitor, type Step, type Who } from './Visitor';

const MAX_BYTES = 400_000;
const STRIP_WIDTH = 2000;

const SCENES: [Who, Step[]][] = [
  ['nobody', SCREENS.Welcome.path],
  ['middle', SCREENS.Home.path],
  ['top', SCREENS.Cards.path],
  ['middle', SCREENS.Coach.path],
  [
    'middle',
    [
      ...SCREENS.Assistant.path,
      'assistant.examples.upcoming',
      type('assistant.ask', 'How much on groceries this month?'),
      'chat.send',
    ],
  ],
];

test('docs/screens.png', async ({ browser }) => {
  // At a desk the preview draws the notch, and keeps the app clear of it.
  const visitor = await Visitor.arrive(browser, 'en', {
    viewport: { width: 1280, height: 900 },
    deviceScaleFactor: 2,
  });
  const { page } = visitor;
  await page.clock.setSystemTime((await visitor.bank.now()).toJSDate());
  let phones = '';
  for (const [who, path] of SCENES) {
    await visitor.enterAs(who);
    await visitor.follow(path);
    const picture = await page.locator('#phone').screenshot();
    phones += `<img src="data:image/png;base64,${picture.toString('base64')}">`;
  }
  await page.goto('about:blank');
  await page.setContent(`
    <style>
      main { display: flex; gap: 28px; width: max-content; padding: 36px; background: #e8ecf7 }
      img { width: 390px; border: 10px solid #0b1120; border-radius: 54px; background: #0b1120 }
    </style>
    <main>${phones}</main>`);
  const { size } = await sharp(await page.locator('main').screenshot())
    .resize(STRIP_WIDTH)
    .png({ palette: true, effort: 10 })
    .toFile('docs/screens.png');
  expect(size).toBeLessThan(MAX_BYTES);
});

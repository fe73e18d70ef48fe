import type { DateTime } from 'luxon';
import { publicHolidays } from '../../server/src/support/holidays';
import type { Bank } from './support/Bank';
import { test } from './support/desk';
import { expect } from './support/fixtures';

const TUESDAY = 2;
const SUNDAY = 7;
const MARKUP = '<img src=x onerror="document.title=1"> <b>me</b> &amp; you';

function isHoliday(day: DateTime) {
  return publicHolidays(day.year).includes(day.toISODate()!);
}

/** The next such weekday that is neither a public holiday nor the eve of one. */
async function moveToNoonOn(bank: Bank, weekday: number) {
  let noon = (await bank.now()).set({ hour: 12 });
  do {
    noon = noon.plus({ days: 1 });
  } while (
    noon.weekday !== weekday ||
    isHoliday(noon) ||
    isHoliday(noon.plus({ days: 1 }))
  );
  await bank.moveClockTo(noon);
}

test('Check 9: on Sunday, Support shows closed and opens on Monday at 8:30', async ({
  bank,
  phone,
}) => {
  const alex = await bank.openCustomer();
  await moveToNoonOn(bank, SUNDAY);
  await phone.signIn(alex);
  await phone.tab('More');
  await phone.tap('Support');

  await phone.sees('Closed');
  await phone.sees('Opens Monday 8:30');
  await phone.sees(/^Paris time, or Monday (18|19|20):30 where you are$/);
  await phone.sees('8:30 – 19:00');
  await phone.isAccessible();

  await phone.fill({ 'Leave a message': 'Please call me back.' });
  await phone.tap('Send');
  await phone.sees(/^We have your message/);
  await expect(phone.text('Closed')).toHaveCount(1);
});

test('a customer and an agent chat live: markup stays text, and a private note stays private', async ({
  bank,
  phone,
  desk,
}) => {
  await moveToNoonOn(bank, TUESDAY);
  const lina = await bank.openCustomer({
    firstName: 'Lina',
    lastName: 'Roche',
  });
  await bank.pay(lina, { merchant: 'Fnac', amount: 80_00 });
  await phone.signIn(lina);
  await desk.signInAs('agent');

  await phone.tap('Assistant');
  await phone.fill({ 'Your question': 'who won the rugby last night' });
  await phone.tap('Send');
  await phone.tap('Ask Support');
  await phone.sees('Open');
  await desk.tap(/Lina Roche/);
  const thread = desk.pane('Lina Roche');
  await expect(thread).toContainText('who won the rugby last night');
  await desk.tap('Claim');

  await phone.signIn(lina);
  await phone.tap(/Fnac/);
  await phone.tap('Something wrong?');
  await phone.tap('Just write to us');
  await phone.fill({ 'Your message': MARKUP });
  await phone.tap('Send');
  await expect(thread.getByText(MARKUP)).toBeVisible();
  await expect(thread.getByText('Fnac')).toBeVisible();
  await expect(thread.locator('img, b')).toHaveCount(0);

  await desk.choose('Private note');
  await desk.fill({ 'Note for the team': 'Second time this week' });
  await desk.page.keyboard.press('Enter');
  await desk.sees(/^Private note by Inès/);
  await desk.choose('Reply');
  await desk.tap('Saved replies');
  await desk.tap('New saved reply');
  await desk.fill({ Title: 'Opening words', Text: '<i>Hello</i>' });
  await desk.tap('Save');
  await desk.tap(/^Opening words/);
  await expect(desk.field('Reply to the customer')).toBeFocused();
  await desk.page.keyboard.type(' Lina');
  await desk.page.keyboard.press('Enter');
  await phone.sees('<i>Hello</i> Lina');
  await expect(phone.text(/Second time/)).toHaveCount(0);
  await phone.isAccessible();

  await desk.tap(/^Block the card/);
  await desk.tap('Block');
  await desk.sees('Blocked');
  await desk.isAccessible();
  await desk.choose('Transactions');
  const [declined] = (await bank.call(lina, 'GET /home')).transactions;
  await desk.sees(declined!.failure!.title);
  await desk.choose('Assistant');
  await expect(desk.pane('Customer')).toContainText('who won the rugby');

  await desk.tap('Close conversation');
  await desk.choose('Closed');
  await desk.tap(/Lina Roche/);
  await desk.sees(/^This conversation is closed/);
});

import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import type { ApiResult } from '../../src/api/ApiClient';
import { CommandButton } from '../../src/components/common/CommandButton';
import {
  ReviewButton,
  ReviewSummary,
} from '../../src/components/common/ReviewSummary';
import { Surface } from '../../src/components/common/Surface';
import { useCommand } from '../../src/hooks/data/useCommand';
import { defineMutation } from '../../src/services/define';
import { createStore } from '../../src/store/createStore';
import { refusal } from './support/scriptedApi';
import { createTestPhone, MINUTE, tap, wait } from './support/testPhone';

const sendTransfer = defineMutation('POST /transfers');
const CONFIRM = 'Confirm with passkey';

function Payment({ reviewIn }: { reviewIn?: 'screen' }) {
  const command = useCommand(sendTransfer, { reviewIn, success: 'Sent.' });
  const body = { payeeId: 'zoe', amountCents: 90_00, mode: 'instant' } as const;
  return command.review ? (
    <>
      <ReviewSummary request={command.review.request} />
      <ReviewButton command={command} />
    </>
  ) : (
    <CommandButton
      command={command}
      label="Pay"
      onPress={() => command.run({ body })}
    />
  );
}

function askFor(challenge: string, payee = 'Zoé Cœur'): ApiResult<never> {
  const details = [
    { label: 'Amount', value: '€90.00' },
    { label: 'To', value: payee },
  ];
  return {
    error: {
      kind: 'unconfirmed',
      request: {
        code: 'confirmation_required',
        message: 'Send?',
        details,
        warnings: [],
        options: { challenge },
      },
    },
  };
}

const SENT = { data: { id: 'the-answer' } };

async function pay(replies: ApiResult<unknown>[], reviewIn?: 'screen') {
  const phone = await createTestPhone();
  const { api, passkeys, device } = phone;
  const store = createStore({ api, passkeys, secrets: device.keychain });
  api.on('POST /transfers', () => replies.shift()!);
  render(
    <Provider store={store}>
      <Surface>
        <Payment reviewIn={reviewIn} />
      </Surface>
    </Provider>,
  );
  await tap('Pay');
  return {
    ...phone,
    store,
    signatures: () => api.calls.map(call => call.assertion?.response.signature),
    keys: () => new Set(api.calls.map(call => call.idempotencyKey)),
    async answer(how: 'approve' | 'refuse' | 'fail') {
      passkeys[how]();
      await wait();
    },
  };
}

test('the face prompt makes the app inactive: one prompt, and the amount and payee stay visible', async () => {
  const phone = await pay([askFor('c1'), SENT], 'screen');
  await tap(CONFIRM);
  await phone.setAppState('inactive');
  expect(screen.queryByLabelText(/Galet is hidden/)).toBeNull();
  expect(screen.getByText('€90.00')).toBeTruthy();
  expect(screen.getByText('Zoé Cœur')).toBeTruthy();

  await phone.setAppState('active');
  await phone.answer('approve');
  expect(phone.passkeys.prompts).toHaveLength(1);
  expect(phone.signatures()).toEqual([undefined, 'c1']);
  expect(screen.getByText('Sent.')).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Sent.',
  );
});

test('leaving the app during the prompt does cover it', async () => {
  const phone = await pay([askFor('c1')]);
  await phone.setAppState('background');
  expect(screen.getByLabelText(/Galet is hidden/)).toBeTruthy();
});

test('a cancelled prompt is no error, and leaves the review up', async () => {
  const phone = await pay([askFor('c1'), SENT], 'screen');
  await tap(CONFIRM);
  await phone.answer('refuse');
  expect(screen.queryByText(/nothing was done/)).toBeNull();

  await tap(CONFIRM);
  await phone.answer('approve');
  expect(phone.signatures()).toEqual([undefined, 'c1']);
});

test('a phone that cannot sign says so', async () => {
  const phone = await pay([askFor('c1')]);
  await phone.answer('fail');
  expect(screen.getByText(/couldn’t use a passkey/)).toBeTruthy();
  expect(phone.signatures()).toEqual([undefined]);
});

test('a refused signature is explained, and does not prompt again by itself', async () => {
  const phone = await pay([askFor('c1'), askFor('c2'), SENT], 'screen');
  await tap(CONFIRM);
  await phone.answer('approve');
  expect(screen.getByText(/wasn’t accepted/)).toBeTruthy();
  expect(phone.passkeys.prompts).toHaveLength(1);

  await tap(CONFIRM);
  await phone.answer('approve');
  expect(phone.signatures()).toEqual([undefined, 'c1', 'c2']);
});

test('a review read slowly gets a new challenge before its one prompt', async () => {
  const phone = await pay([askFor('old'), askFor('new'), SENT], 'screen');
  await wait(3 * MINUTE);
  await tap(CONFIRM);
  await phone.answer('approve');
  expect(phone.passkeys.prompts).toEqual([{ challenge: 'new' }]);
});

test('a new challenge whose details differ is shown before it is signed', async () => {
  const phone = await pay(
    [askFor('old'), askFor('new', 'Zoé Martin')],
    'screen',
  );
  await wait(3 * MINUTE);
  await tap(CONFIRM);
  expect(screen.getByText('Zoé Martin')).toBeTruthy();
  expect(phone.passkeys.prompts).toEqual([]);
});

test.each([undefined, 'screen'] as const)(
  'a lost answer is retried under the same key (review: %s)',
  async reviewIn => {
    const phone = await pay(
      [askFor('c1'), { error: { kind: 'slow' } }, SENT, SENT],
      reviewIn,
    );
    if (reviewIn) {
      await tap(CONFIRM);
    }
    await phone.answer('approve');
    await tap('Try again');
    expect(screen.getByText('Sent.')).toBeTruthy();
    expect(phone.keys().size).toBe(1);

    await tap('Pay');
    expect(phone.keys().size).toBe(2);
  },
);

test("a refusal shows the server's message, with no prompt", async () => {
  const phone = await pay([
    { error: refusal(422, 'Your balance is too low.') },
  ]);
  expect(screen.getByText('Your balance is too low.')).toBeTruthy();
  expect(phone.passkeys.prompts).toEqual([]);
});

test('neither what a command sends nor its answer enters the store', async () => {
  const phone = await pay([SENT]);
  expect(screen.getByText('Sent.')).toBeTruthy();
  expect(JSON.stringify(phone.store.getState())).not.toMatch(/zoe|the-answer/);
});

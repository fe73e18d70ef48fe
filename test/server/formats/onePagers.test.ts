import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Transfer } from '@galet/contract/api';
import { emergencyPdf } from '@galet/server/documents/formats/emergencyPdf';
import { qrCode } from '@galet/server/documents/formats/qrCode';
import { receiptPdf } from '@galet/server/documents/formats/receiptPdf';
import { ribPdf } from '@galet/server/documents/formats/ribPdf';
import { describe, expect, it } from 'vitest';
import { pdfText } from '../../support/pdfText';
import { holder } from './samples';

async function prose(pdf: Readable) {
  return (await pdfText(await buffer(pdf))).replaceAll('\n', ' ');
}

describe('a RIB', () => {
  it.each([
    [
      'en',
      'Bank code 30006 Branch code 00001 Account number 12345678901 RIB key 89',
    ],
    [
      'fr',
      'Code banque 30006 Code guichet 00001 Numéro de compte 12345678901 Clé RIB 89',
    ],
  ] as const)(
    'splits the IBAN into its parts (%s)',
    async (language, parts) => {
      const text = await prose(ribPdf(holder, language));
      expect(text).toContain(`${holder.name} ${holder.address}`);
      expect(text).toContain(
        'IBAN FR76 3000 6000 0112 3456 7890 189 BIC GALTFRP2',
      );
      expect(text).toContain(parts);
    },
  );
});

describe('a receipt', () => {
  const transfer: Transfer = {
    id: '0194f1c2-7b3a-7c11-9d0e-5a6b7c8d9e0f',
    fromAccountId: 'account',
    payeeId: 'payee',
    payeeName: 'Ольга Петрова',
    iban: 'DE89370400440532013000',
    amountCents: 1250_00,
    feeCents: 0,
    label: '<b>& rent',
    mode: 'instant',
    executeOn: '2026-02-03',
    recurrence: 'none',
    endDate: null,
    status: 'done',
    failureMessage: null,
    orderId: null,
    cancellable: false,
    createdAt: '2026-02-03T09:00:00.000Z',
  };
  const receipt = { holder, transfer, issuedOn: '2026-03-02' };

  it('says who paid whom, how much and when', async () => {
    const text = await prose(receiptPdf({ ...receipt, language: 'en' }));
    expect(text).toContain('€1,250.00 Completed');
    expect(text).toContain(`From ${holder.name} IBAN FR76`);
    expect(text).toContain('To Ольга Петрова IBAN DE89 3704 0044 0532 0130 00');
    expect(text).toContain('3 February 2026');
    expect(text).toContain('Label <b>& rent');
    expect(text).toContain(transfer.id);
  });

  it('does not call completed a transfer still on its way', async () => {
    const text = await prose(
      receiptPdf({
        ...receipt,
        transfer: { ...transfer, status: 'sent' },
        language: 'fr',
      }),
    );
    expect(text).toContain('1 250,00 € Envoyé');
    expect(text).not.toContain('Effectué');
  });
});

describe('the emergency page', () => {
  const code = 'K7QM-2XWD-9HTB-4RNC';
  const url = 'https://galet.example/emergency';

  it.each([
    ['en', 'wait 24 hours'],
    ['fr', 'attendent 24 heures'],
  ] as const)(
    'gives the code, the address and the wait (%s)',
    async (language, wait) => {
      const qr = qrCode(`${url}#${code}`);
      const text = await prose(emergencyPdf({ code, url, qr }, language));
      expect(text).toContain(code);
      expect(text).toContain(url);
      expect(text).toContain(wait);
    },
  );
});

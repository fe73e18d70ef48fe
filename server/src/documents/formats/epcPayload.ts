import type { PaymentRequest } from '@galet/contract/api';
import { formatDecimal } from '@galet/contract/format';
import { tidyLine } from '@galet/contract/names';
import { clip } from './clip';
import type { Holder } from './content';

/** Service tag, version, character set (1 is UTF-8) and SEPA credit transfer. */
const HEADER = ['BCD', '002', '1', 'SCT'];
const NO_PURPOSE = '';
const NO_CREDITOR_REFERENCE = '';
const NAME_MAX_LENGTH = 70;
const LABEL_MAX_LENGTH = 140;
const PAYLOAD_MAX_BYTES = 331;

/** The text of a payment QR code (EPC069-12). The label gives way when bytes run short. */
export function epcPayload(
  holder: Omit<Holder, 'address'>,
  { amountCents, label = '' }: PaymentRequest,
): string {
  const payment = [
    ...HEADER,
    holder.bic,
    clip(tidyLine(holder.name), NAME_MAX_LENGTH),
    holder.iban,
    amountCents ? `EUR${formatDecimal(amountCents)}` : '',
    NO_PURPOSE,
    NO_CREDITOR_REFERENCE,
  ]
    .map(field => `${field}\n`)
    .join('');
  const bytesLeft = PAYLOAD_MAX_BYTES - Buffer.byteLength(payment);
  const remittance = clip(tidyLine(label), LABEL_MAX_LENGTH, bytesLeft);
  // No separator may follow the last field that is filled.
  return (payment + remittance).trimEnd();
}

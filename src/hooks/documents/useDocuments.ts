import { object } from 'yup';
import type {
  BankDetails,
  PaymentRequest,
  Statement,
} from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import {
  downloadRib,
  downloadStatement,
  getBankDetails,
  listStatements,
} from '../../services/documents';
import { optionalText, typedAmount } from '../../utils/validation';
import { useFormat } from '../common/useFormat';
import type { Command } from '../data/useCommand';
import { useDownload } from '../data/useDownload';
import {
  useRemote,
  useRemotePages,
  type Remote,
  type RemotePages,
} from '../data/useRemote';
import { useAppForm, type AppForm } from '../form/useAppForm';

export type AccountKind = 'current' | 'savings';

const REQUEST_SCHEMA = object({
  amount: typedAmount({ maxCents: TERMS.maxAmountCents - 1 }),
  label: optionalText(TERMS.labelMaxLength),
});

export function useBankDetails(request?: PaymentRequest): Remote<BankDetails> {
  return useRemote(getBankDetails, { query: request });
}

export function usePaymentRequestForm({
  amountCents,
  label = '',
}: PaymentRequest = {}): AppForm<Record<'amount' | 'label', string>> {
  const format = useFormat();
  return useAppForm({
    schema: REQUEST_SCHEMA,
    defaultValues: {
      amount: amountCents ? format.typed(amountCents) : '',
      label,
    },
  });
}

export function useRib(): Command<'GET /rib'> {
  return useDownload(downloadRib);
}

export function useStatements(account: AccountKind): RemotePages<Statement> {
  return useRemotePages(listStatements, { query: { account } });
}

export function useStatementFile(): Command<'GET /statements/:month'> {
  return useDownload(downloadStatement);
}

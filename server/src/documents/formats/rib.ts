export interface Rib {
  bankCode: string;
  branchCode: string;
  accountNumber: string;
  key: string;
}

/** The domestic account details that a French IBAN is made of. */
export function ribOf(iban: string): Rib {
  return {
    bankCode: iban.slice(4, 9),
    branchCode: iban.slice(9, 14),
    accountNumber: iban.slice(14, 25),
    key: iban.slice(25),
  };
}

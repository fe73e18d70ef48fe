import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement, StatementFormat } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import {
  useStatementFile,
  type AccountKind,
} from '../../hooks/documents/useDocuments';
import { colors, sizes } from '../../theme/tokens';
import { capitalize } from '../../utils/format';
import { RowGroup } from '../common/Card';
import { DetailRows } from '../common/DetailRows';
import { ListRow } from '../common/ListRow';
import { Money } from '../common/Money';
import { Sheet } from '../common/Sheet';

interface FileProps {
  month: string;
  account: AccountKind;
  format: StatementFormat;
}

interface Props {
  statement: Statement;
  account: AccountKind;
  onClose(): void;
}

const FORMAT_LOOKS = {
  pdf: { icon: FileText, tone: 'danger' },
  csv: { icon: FileSpreadsheet, tone: 'success' },
  ofx: { icon: FileCode, tone: 'violet' },
} as const;

function FileRow({ month, ...query }: FileProps): ReactNode {
  const { t } = useTranslation();
  const file = useStatementFile();
  return (
    <ListRow
      {...FORMAT_LOOKS[query.format]}
      title={query.format.toUpperCase()}
      caption={t(`statements.${query.format}`)}
      trailing={<Share color={colors.primary} size={sizes.icon} />}
      busy={file.busy}
      disabled={file.offline}
      onPress={() => file.run({ params: { month }, query })}
    />
  );
}

export function StatementSheet({
  statement,
  account,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { month } = statement;
  return (
    <Sheet title={capitalize(format.month(month))} onClose={onClose}>
      <DetailRows
        rows={[
          {
            label: t('statements.opening'),
            value: <Money cents={statement.openingCents} />,
          },
          {
            label: t('statements.credits'),
            value: <Money cents={statement.creditsCents} signed />,
          },
          {
            label: t('statements.debits'),
            value: <Money cents={-statement.debitsCents} />,
          },
          {
            label: t('statements.closing'),
            value: <Money cents={statement.closingCents} />,
          },
        ]}
      />
      <RowGroup>
        <FileRow month={month} account={account} format="pdf" />
        <FileRow month={month} account={account} format="csv" />
        <FileRow month={month} account={account} format="ofx" />
      </RowGroup>
    </Sheet>
  );
}

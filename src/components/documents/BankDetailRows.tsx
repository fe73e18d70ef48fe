import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BankDetails } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { useRib } from '../../hooks/documents/useDocuments';
import { colors, sizes } from '../../theme/tokens';
import { copyText } from '../../utils/clipboard';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

const PARTS = ['holder', 'iban', 'bic'] as const;

export function BankDetailRows({
  details,
}: {
  details: BankDetails;
}): ReactNode {
  const { t } = useTranslation();
  const rib = useRib();
  return (
    <>
      <RowGroup>
        {PARTS.map(part => (
          <ListRow
            key={part}
            title={part === 'iban' ? formatIban(details.iban) : details[part]}
            caption={t(`receive.${part}.name`)}
            trailing={
              <Copy
                role="img"
                aria-label={t('receive.copy')}
                color={colors.primary}
                size={sizes.icon}
              />
            }
            onPress={() => copyText(details[part], t(`receive.${part}.copied`))}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={FileText}
          title={t('receive.rib')}
          caption={t('receive.ribCaption')}
          busy={rib.busy}
          disabled={rib.offline}
          onPress={() => rib.run({})}
        />
      </RowGroup>
    </>
  );
}

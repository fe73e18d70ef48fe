import Ban from 'lucide-react-native/icons/ban';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mandate } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useCreditorBlock, useCreditorCap } from '../../hooks/debits/useDebits';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';

interface Props {
  mandate: Mandate;
}

function CapSheet({
  mandate,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const capping = useCreditorCap(mandate, onClose);
  return (
    <FormSheet
      title={t('debits.cap.title')}
      onClose={onClose}
      submission={capping}
    >
      <AmountField
        control={capping.form.control}
        name="cap"
        label={t('debits.cap.label')}
        hint={t('debits.cap.hint')}
        placeholder=""
        onSubmitEditing={capping.submit}
      />
    </FormSheet>
  );
}

export function CreditorControls({ mandate }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const block = useCreditorBlock();
  const [capping, setCapping] = useState(false);
  const { id, capCents } = mandate;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Ban}
          tone="danger"
          title={t('debits.block.title')}
          caption={t('debits.block.caption')}
          value={mandate.blocked}
          busy={block.busy}
          disabled={block.offline}
          onChange={blocked => block.run({ params: { id }, body: { blocked } })}
        />
        <ListRow
          icon={Gauge}
          title={t('debits.cap.title')}
          caption={
            capCents === null
              ? t('debits.cap.none')
              : t('debits.cap.upTo', { amount: format.euros(capCents) })
          }
          disabled={block.offline}
          onPress={() => setCapping(true)}
        />
      </RowGroup>
      {capping && (
        <CapSheet mandate={mandate} onClose={() => setCapping(false)} />
      )}
    </>
  );
}

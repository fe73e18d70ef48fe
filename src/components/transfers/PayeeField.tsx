import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/data/useOffline';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { usePayees } from '../../hooks/payees/usePayees';
import type { TransferValues } from '../../hooks/transfers/useTransferForm';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RemoteView } from '../common/RemoteView';
import { Text } from '../common/Text';
import { Field } from '../form/Field';
import { PayeeList } from '../payees/PayeeList';
import { PayeeRow } from '../payees/PayeeRow';

interface Props {
  control: Control<TransferValues>;
  onPicked(): void;
}

/** The whole list until a payee is picked, then that payee alone. */
export function PayeeField({ control, onPicked }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const remote = usePayees();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'payeeId' });
  const picked = remote.data?.items.find(({ id }) => id === value);

  // A draft, or a transfer sent again, may name a payee deleted since.
  const isDeleted =
    value !== '' && !picked && !remote.fetching && !remote.failure;
  useEffect(() => {
    if (isDeleted) {
      onChange('');
    }
  }, [isDeleted, onChange]);

  return (
    <Field label={t('payees.one')} error={fieldState.error?.message}>
      <RemoteView remote={remote} skeleton={{ rows: 2 }}>
        {({ items }) =>
          picked ? (
            <RowGroup>
              <PayeeRow
                payee={picked}
                trailing={
                  <Text variant="strong" color="primary">
                    {t('transfer.changePayee')}
                  </Text>
                }
                onPress={() => onChange('')}
              />
            </RowGroup>
          ) : (
            <PayeeList
              payees={items}
              onPick={({ id }) => {
                onChange(id);
                onPicked();
              }}
            >
              <ListRow
                icon={Plus}
                title={t('transfer.newIban')}
                disabled={offline}
                onPress={() =>
                  navigation.navigate('AddPayee', { forTransfer: true })
                }
              />
            </PayeeList>
          )
        }
      </RemoteView>
    </Field>
  );
}

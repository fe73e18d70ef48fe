import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TERMS } from '@galet/contract/terms';
import { CommandButton } from '../../components/common/CommandButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/form/TextField';
import { NameCheckReview } from '../../components/payees/NameCheckReview';
import { useFormat } from '../../hooks/common/useFormat';
import { useNewPayee } from '../../hooks/payees/useNewPayee';
import type { ScreenProps } from '../../navigation/types';
import { type } from '../../theme/tokens';

export function AddPayeeScreen({
  route,
  navigation,
}: ScreenProps<'AddPayee'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const adding = useNewPayee(({ id }) =>
    route.params?.forTransfer
      ? navigation.popTo('Transfer', { payeeId: id })
      : navigation.goBack(),
  );
  const { form, command, submit } = adding;

  if (command.review) {
    return <NameCheckReview adding={adding} review={command.review} />;
  }
  return (
    <Screen
      title={t('payees.new')}
      footer={
        <CommandButton
          command={command}
          label={t('common.continue')}
          onPress={submit}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('payees.name')}
        hint={t('payees.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('iban')}
      />
      <TextField
        control={form.control}
        name="iban"
        label={t('payees.iban')}
        hint={t('payees.ibanHint')}
        style={styles.iban}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Notice
        icon={ShieldCheck}
        message={t('payees.safeguards', {
          amount: format.euros(TERMS.newPayeeCapCents),
          hours: TERMS.newPayeeHours,
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A French IBAN then shows whole on the narrowest phone.
  iban: { fontSize: type.body.fontSize },
});

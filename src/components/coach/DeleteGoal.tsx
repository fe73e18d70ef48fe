import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoalDeletion } from '../../hooks/coach/useGoalForm';
import { whenDone } from '../../hooks/data/useCommand';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface Props {
  id: string;
  onDeleted(): void;
}

export function DeleteGoal({ id, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const deletion = useGoalDeletion();
  const [asking, setAsking] = useState(false);

  function leave(): void {
    setAsking(false);
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('goals.delete')}
        variant="dangerQuiet"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('goals.delete')}
          message={t('goals.deleteMessage')}
          confirmLabel={t('goals.deleteSubmit')}
          destructive
          command={deletion}
          onConfirm={() =>
            deletion.run({ params: { id } }).then(whenDone(leave))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

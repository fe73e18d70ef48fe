import { useTranslation } from 'react-i18next';
import type { FileRouteName } from '@galet/contract/api';
import type { Mutation } from '../../services/define';
import { toast } from '../../utils/toast';
import { useDevice } from '../common/useDevice';
import { useCommand, type Command } from './useCommand';

/** A command that fetches a file and hands it to the phone's share sheet. */
export function useDownload<Name extends FileRouteName>(
  mutation: Mutation<Name>,
): Command<Name> {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const download = useCommand(mutation);
  return {
    ...download,
    async run(parts) {
      const outcome = await download.run(parts);
      if (outcome.status === 'done') {
        await sharing
          .shareFile(outcome.data)
          .catch(() => toast.error(t('failure.share')));
      }
      return outcome;
    },
  };
}

import { useState } from 'react';
import type { AlertSettings } from '@galet/contract/api';
import { getAlertSettings, saveAlertSettings } from '../../services/alerts';
import { useCommand } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';

interface AlertSettingsEditor {
  settings: Remote<AlertSettings>;
  /** Offline, or a change is still on its way. */
  locked: boolean;
  save(settings: AlertSettings): Promise<void>;
}

/** A switch moves at once, and moves back if the change is not saved. */
export function useAlertSettings(): AlertSettingsEditor {
  const settings = useRemote(getAlertSettings, {});
  const saving = useCommand(saveAlertSettings);
  const [wanted, setWanted] = useState<AlertSettings>();
  return {
    settings: { ...settings, data: wanted ?? settings.data },
    locked: saving.offline || wanted !== undefined,
    async save(body) {
      setWanted(body);
      if ((await saving.run({ body })).status === 'done') {
        await settings.refresh();
      }
      setWanted(undefined);
    },
  };
}

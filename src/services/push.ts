import { nanoid } from 'nanoid';
import type { Push } from '../device/Device';
import { settingsChanged } from '../store/slices/settings';
import type { AppThunk } from '../store/types';
import { defineMutation } from './define';

const registerDevice = defineMutation('PUT /push/device');

/** Without permission, or if registering fails, alerts stay in the app until the next try. */
export function startPush(push: Push): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    async function register(apnsToken?: string): Promise<string> {
      const installationId = getState().settings.installationId ?? nanoid();
      dispatch(settingsChanged({ installationId }));
      const { data, error } = await dispatch(
        registerDevice.send(
          { body: { installationId, apnsToken } },
          { background: true },
        ),
      );
      if (error) {
        throw new Error(`Push registration failed: ${error.kind}`);
      }
      return data.token;
    }

    if ((await push.permission()) === 'granted') {
      await push.start(register).catch(() => undefined);
    }
  };
}

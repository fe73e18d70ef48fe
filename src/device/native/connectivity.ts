import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Device';

// By default the library polls an address at Google. Our own failed calls say as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};

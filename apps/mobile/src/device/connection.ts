import NetInfo from '@react-native-community/netinfo';
import type { ConnectionService } from '../ports/connection.ts';

// NetInfo would otherwise test the connection by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection: ConnectionService = {
  watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

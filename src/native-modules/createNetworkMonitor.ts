import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, NetworkMonitor } from '@/services/NetworkMonitor';

function toConnection({ type, isConnected, details }: NetInfoState): Connection {
  if (!isConnected) return 'offline';
  return type === 'cellular' || details?.isConnectionExpensive ? 'cellular' : 'wifi';
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server, and Dayroll does not use the result.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: (onChange) => addEventListener((state) => onChange(toConnection(state))) };
}

import { systemRoutes } from '@diwan/contract/system';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { watchForeground } from '@/device/foreground';
import { isOnline, setOnline, useConnection } from '@/stores/connection';
import { call } from './http';

const PROBE_EVERY_MS = 3000;

/** Any answer or failure updates the connection store by itself. */
export function probeServer(): void {
  call(systemRoutes.health, {}).catch(() => undefined);
}

/** Online means that our server answers, so NetInfo's probe of an outside address stays off. */
export function watchReachability(): () => void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const probing = setInterval(() => isOnline() || probeServer(), PROBE_EVERY_MS);
  const stops = [
    () => clearInterval(probing),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else if (!isOnline()) probeServer();
    }),
    useConnection.subscribe(({ online }) => onlineManager.setOnline(online)),
    watchForeground((inFront) => focusManager.setFocused(inFront)),
  ];
  return () => stops.forEach((stop) => stop());
}

import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../utils/context';
import type { PlatformServices } from './platformServices';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

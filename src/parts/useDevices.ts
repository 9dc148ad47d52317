import {useQuery} from '@tanstack/react-query';
import {useInFront} from '@/lib/useInFront';
import {serverErrorText} from '@/session';
import {useShop} from '@/session/hooks';
import {ServerError} from '@/sync';

const REFRESH_MS = 30_000;

/** The business's devices, for an owner's phone. Offline it gives the last answer. */
export function useDevices(refreshMs = REFRESH_MS) {
  const {server, identity} = useShop();
  return useQuery({
    queryKey: ['server', 'devices'],
    queryFn: server.devices,
    meta: {kept: true},
    gcTime: Infinity,
    retry: false,
    enabled: identity.kind === 'owner',
    refetchInterval: refreshMs,
    subscribed: useInFront(),
  });
}

export const devicesFailure = (error: unknown) => (error instanceof ServerError ? serverErrorText(error) : undefined);

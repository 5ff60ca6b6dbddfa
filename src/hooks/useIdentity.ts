import type { Identity, Location } from '@brunoise/core/contract/identity';
import { CHEFS_AND_MANAGERS } from '@brunoise/core/roles';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useSessionStore } from '@/stores/session';
import { keyOf } from './calls';
import { useServices } from './useServices';

export interface SignedIn extends Identity {
  /** Where the member is working now. */
  location: Location;
  /** A chef or a manager: sees money, and plans the floor. */
  leads: boolean;
}

export const SignedInContext = createContext<SignedIn | null>(null);

/** Who is signed in, for any screen behind the sign-in. */
export function useIdentity(): SignedIn {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error('useIdentity is for the screens behind the sign-in.');
  return signedIn;
}

/** Names the location for a member of several, who could mistake one's lists for another's. */
export function useLocationHint(): string | undefined {
  const { location, locations } = useIdentity();
  return locations.length > 1 ? location.name : undefined;
}

/** Null until a member is signed in and has a location. */
export function useSignedIn(): SignedIn | null {
  const { identity, locationId, token } = useSessionStore();
  return useMemo(() => {
    const location = identity?.locations.find(({ id }) => id === locationId);
    if (!token || !identity || !location) return null;
    return { ...identity, location, leads: CHEFS_AND_MANAGERS.includes(identity.member.role) };
  }, [identity, locationId, token]);
}

/** Who is signed in, whether or not they have a location yet. */
export function useAccount(): Identity | null {
  return useSessionStore(({ token, identity }) => (token ? identity : null));
}

export function useHasSession(): boolean {
  return useAccount() !== null;
}

/** Where the app begins for whoever holds the device now. */
export function useHome(): string {
  const hasSession = useHasSession();
  if (useSignedIn()) return '/';
  return hasSession ? '/pick-location' : '/sign-in';
}

const RECHECK_MS = 60_000;
const AWAITING_LOCATION_MS = 3000;

/** Keeps the member's role and locations as the server has them. */
export function useIdentityRefresh(): void {
  const { backend, session } = useServices();
  const account = useAccount();
  const { data } = useQuery({
    queryKey: [...keyOf('getMe', {}), account?.member.id],
    queryFn: () => backend.getMe({}),
    enabled: account !== null,
    refetchInterval: account?.locations.length === 0 ? AWAITING_LOCATION_MS : RECHECK_MS,
  });
  useEffect(() => {
    if (data) session.update(data);
  }, [data, session]);
}

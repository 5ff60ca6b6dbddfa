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

/** Null until a member is signed in and has a location. */
export function useSignedIn(): SignedIn | null {
  const { identity, locationId, token } = useSessionStore();
  return useMemo(() => {
    const location = identity?.locations.find(({ id }) => id === locationId);
    if (!token || !identity || !location) return null;
    return { ...identity, location, leads: CHEFS_AND_MANAGERS.includes(identity.member.role) };
  }, [identity, locationId, token]);
}

export function useHasSession(): boolean {
  return useSessionStore(({ token, identity }) => token !== null && identity !== null);
}

const RECHECK_MS = 60_000;

/** Keeps the member's role and locations as the server has them. */
export function useIdentityRefresh(): void {
  const { backend, session } = useServices();
  const memberId = useSessionStore(({ identity }) => identity?.member.id);
  const { data } = useQuery({
    queryKey: [...keyOf('getMe', {}), memberId],
    queryFn: () => backend.getMe({}),
    enabled: useHasSession(),
    refetchInterval: RECHECK_MS,
  });
  useEffect(() => {
    if (data) session.update(data);
  }, [data, session]);
}

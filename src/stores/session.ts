import type { Identity } from '@brunoise/core/contract/identity';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './storage';

interface Kept {
  identity: Identity | null;
  locationId: string | null;
}

interface SessionState extends Kept {
  /** In memory only. The `TokenStore` keeps it between launches. */
  token: string | null;
  /** The server ended the last session, which the sign-in screen explains. */
  ended: boolean;
}

export const SIGNED_OUT: SessionState = {
  identity: null,
  locationId: null,
  token: null,
  ended: false,
};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    ...keptAs<Kept>('session'),
    partialize: ({ identity, locationId }) => ({ identity, locationId }),
  }),
);

/** Keeps the chosen location while it is still the member's. An only location needs no choosing. */
export function setIdentity(identity: Identity): void {
  const ids = identity.locations.map(({ id }) => id);
  useSessionStore.setState(({ locationId }) => ({
    identity,
    locationId: ids.find((id) => id === locationId || ids.length === 1) ?? null,
  }));
}

export function chooseLocation(locationId: string): void {
  useSessionStore.setState({ locationId });
}

import { Refusal } from '@brunoise/core/contract/errors';
import type { Identity } from '@brunoise/core/contract/identity';
import { PASSKEY_REFUSED } from '@brunoise/core/contract/webauthn';
import type { QueryClient } from '@tanstack/react-query';
import { eachCall } from '@/services/backend';
import type { Services } from '@/services/services';
import { dropAllDrafts, useDraftStore } from '@/stores/drafts';
import { setIdentity, SIGNED_OUT, useSessionStore } from '@/stores/session';
import { createQueryClient, persistOptions } from './queryCache';

export interface SessionControl {
  /** Picks up the last launch's sign-in, which needs no connection. */
  restore(): Promise<void>;
  /** Signs a member in, in place of whoever was. */
  begin(token: string, identity: Identity): Promise<void>;
  /** Takes in what the server now says of the member. */
  update(identity: Identity): void;
  /** Signs out on this device at once, with or without a connection. */
  end(by: 'member' | 'server'): Promise<void>;
}

/** The services of a running app, with its cache and its session. */
export interface Runtime extends Services {
  queryClient: QueryClient;
  session: SessionControl;
}

function createSessionControl(
  { backend, tokens }: Services,
  queryClient: QueryClient,
): SessionControl {
  // A phone may be shared: nothing that one member, or one role, could see is left for the next.
  const wipe = (): void => {
    queryClient.clear();
    void persistOptions.persister.removeClient();
    dropAllDrafts();
  };
  // If this does not get through, the device still forgets the token, which then lapses unused.
  const revokeToken = (): void => {
    if (useSessionStore.getState().token) void Promise.allSettled([backend.signOut({})]);
  };
  return {
    async restore() {
      await Promise.all([useSessionStore.persist.rehydrate(), useDraftStore.persist.rehydrate()]);
      useSessionStore.setState({ token: await tokens.read() });
    },
    async begin(token, identity) {
      await tokens.write(token);
      revokeToken();
      wipe();
      useSessionStore.setState({ ...SIGNED_OUT, token });
      setIdentity(identity);
    },
    update(identity) {
      const known = useSessionStore.getState().identity?.member;
      if (known?.id !== identity.member.id) return;
      if (known.role !== identity.member.role) wipe();
      setIdentity(identity);
    },
    async end(by) {
      if (by === 'member') revokeToken();
      useSessionStore.setState({ ...SIGNED_OUT, ended: by === 'server' });
      wipe();
      await tokens.clear();
    },
  };
}

export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const session = createSessionControl(services, queryClient);

  // Whichever call meets it, a 401 signs out, and a 403 means that the role may have changed.
  const watched = eachCall((name, call) => async (input: never) => {
    const { token } = useSessionStore.getState();
    try {
      return await services.backend[name](input);
    } catch (error) {
      const ours = call.roles !== 'public' && token && token === useSessionStore.getState().token;
      const status =
        ours && error instanceof Refusal && error.code !== PASSKEY_REFUSED && error.status;
      if (status === 401) await session.end('server');
      if (status === 403) void queryClient.invalidateQueries({ queryKey: ['getMe'] });
      throw error;
    }
  });
  return { ...services, backend: { ...services.backend, ...watched }, queryClient, session };
}

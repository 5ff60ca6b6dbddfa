import type { CodeInput } from '@brunoise/core/contract/signIn';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSessionStore } from '@/stores/session';
import { useSave, type Save } from './calls';
import { useServices } from './useServices';

export function useSignIn(): UseMutationResult<void, Error, void> {
  const { backend, passkeys, session } = useServices();
  return useMutation({
    async mutationFn() {
      const { challenge_id, options } = await backend.beginSignIn({ body: {} });
      const body = { challenge_id, credential: await passkeys.get(options) };
      const { token, ...identity } = await backend.finishSignIn({ body });
      await session.begin(token, identity);
    },
  });
}

/** Creates a passkey with a mailed code, and signs in with it. */
export function useJoin(): UseMutationResult<void, Error, CodeInput> {
  const { backend, passkeys, session } = useServices();
  return useMutation({
    async mutationFn(code: CodeInput) {
      const { challenge_id, options } = await backend.beginEnrolment({ body: code });
      const body = { challenge_id, credential: await passkeys.create(options) };
      const { token, ...identity } = await backend.finishEnrolment({ body });
      await session.begin(token, identity);
    },
  });
}

export function useRequestCode(): Save<'requestCode'> {
  return useSave('requestCode');
}

export function useSignOut(): () => Promise<void> {
  const { session } = useServices();
  return () => session.end('member');
}

/** Whether the last member was signed out by the server, and not by their own hand. */
export function useWasSignedOut(): boolean {
  return useSessionStore(({ ended }) => ended);
}

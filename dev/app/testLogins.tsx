import { ROLES } from '@brunoise/core/roles';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { PasskeyFailure, type Passkeys } from '@/services/passkeys';
import { keptAs } from '@/stores/storage';
import { demoSeed, softwarePasskey, type SoftwarePasskey } from './authenticator';

/** The seeds of software passkeys, by name. */
type Logins = Record<string, string>;

interface Prompt {
  title: string;
  logins: Logins;
  /** Null picks the device's real passkeys. */
  pick(passkey: SoftwarePasskey | null): void;
  cancel(): void;
}

const DEMO_LOGINS: Logins = Object.fromEntries(
  ROLES.map((role) => [`Demo ${role}`, demoSeed(role)]),
);

/** Those made on this device, by joining or under Profile. */
const useMadeLogins = create<Logins>()(persist(() => ({}), keptAs('test-logins')));
const usePrompt = create<{ prompt?: Prompt }>(() => ({}));

function ask(title: string, logins: Logins): Promise<SoftwarePasskey | null> {
  return new Promise<SoftwarePasskey | null>((pick, reject) => {
    const cancel = (): void => reject(new PasskeyFailure('none'));
    usePrompt.setState({ prompt: { title, logins, pick, cancel } });
  }).finally(() => usePrompt.setState({ prompt: undefined }));
}

/** Offers software passkeys beside the real ones. The server verifies both alike. */
export function withTestLogins(real: Passkeys, origin: string): Passkeys {
  return {
    async get(options) {
      const passkey = await ask('Test logins', { ...DEMO_LOGINS, ...useMadeLogins.getState() });
      return passkey ? passkey.assert(options, { origin }) : real.get(options);
    },
    async create(options) {
      const login = { [options.user.name]: options.challenge };
      const passkey = await ask('New passkey', login);
      if (!passkey) return real.create(options);
      useMadeLogins.setState(login);
      return passkey.attest(options, { origin });
    },
  };
}

/** Stands where the system's passkey prompt would. */
export function TestLoginPicker(): ReactNode {
  const { prompt } = usePrompt();
  if (!prompt) return null;
  return (
    <Sheet title={prompt.title} onClose={prompt.cancel}>
      <RowGroup>
        {Object.entries(prompt.logins).map(([name, seed]) => (
          <Row
            key={name}
            icon="flask-outline"
            title={name}
            detail="Software passkey"
            onPress={() => prompt.pick(softwarePasskey(seed))}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          icon="finger-print"
          title="This device's real passkeys"
          onPress={() => prompt.pick(null)}
        />
      </RowGroup>
    </Sheet>
  );
}

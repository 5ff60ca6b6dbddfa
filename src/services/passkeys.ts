import {
  assertion,
  attestation,
  type Assertion,
  type Attestation,
  type CreationOptions,
  type RequestOptions,
} from '@brunoise/core/contract/webauthn';
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { Platform } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';

/** `none` is a closed prompt or a device without a passkey: for privacy, most do not say which. */
export type PasskeyTrouble = 'none' | 'exists' | 'unsupported' | 'failed';

export class PasskeyFailure extends Error {
  readonly trouble: PasskeyTrouble;

  constructor(trouble: PasskeyTrouble, message?: string) {
    super(message);
    this.trouble = trouble;
  }
}

/** The device's passkey prompts. Both reject with a `PasskeyFailure`. */
export interface Passkeys {
  create(options: CreationOptions): Promise<Attestation>;
  get(options: RequestOptions): Promise<Assertion>;
}

const PHONE_TROUBLES: Record<string, PasskeyTrouble> = {
  UserCancelled: 'none',
  NoCredentials: 'none',
  CredentialAlreadyExists: 'exists',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

function failOnPhone({ error, message }: PasskeyError): never {
  throw new PasskeyFailure(PHONE_TROUBLES[error] ?? 'failed', message);
}

/** The library may leave out what WebAuthn's JSON requires. */
function completed(credential: { id: string }): object {
  return { ...credential, rawId: credential.id, type: 'public-key' };
}

const onPhone: Passkeys = {
  create: async (options) =>
    attestation.parse(await Passkey.create(options).then(completed, failOnPhone)),
  get: async (options) => assertion.parse(await Passkey.get(options).then(completed, failOnPhone)),
};

const BROWSER_TROUBLES: Record<string, PasskeyTrouble> = {
  NotAllowedError: 'none',
  AbortError: 'none',
  InvalidStateError: 'exists',
  ConstraintError: 'unsupported',
  NotSupportedError: 'unsupported',
};

function failInBrowser({ name, message }: Error): never {
  const trouble = browserSupportsWebAuthn() ? BROWSER_TROUBLES[name] : 'unsupported';
  throw new PasskeyFailure(trouble ?? 'failed', message);
}

const inBrowser: Passkeys = {
  create: (optionsJSON) => startRegistration({ optionsJSON }).catch(failInBrowser),
  get: (optionsJSON) => startAuthentication({ optionsJSON }).catch(failInBrowser),
};

export const devicePasskeys = Platform.select({ web: inBrowser, default: onPhone });

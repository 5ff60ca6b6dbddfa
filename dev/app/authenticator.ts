import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@brunoise/core/contract/webauthn';
import type { Role } from '@brunoise/core/roles';
import { encodeCBOR, type CBORType } from '@levischuck/tiny-cbor';
import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HOLDS_NEW_KEY = 0x40;
const NO_COUNTER = new Uint8Array(4);
const NO_MODEL = new Uint8Array(16);

const { encode } = base64urlnopad;

/** What a browser or a phone would vouch for. */
export interface Circumstances {
  origin: string;
  userVerified?: boolean;
}

export interface SoftwarePasskey {
  id: string;
  /** As a COSE key. */
  publicKey: Uint8Array<ArrayBuffer>;
  attest(options: CreationOptions, circumstances: Circumstances): Attestation;
  assert(options: RequestOptions, circumstances: Circumstances): Assertion;
}

function cborMap(...entries: [string | number, CBORType][]): Uint8Array<ArrayBuffer> {
  return new Uint8Array(encodeCBOR(new Map(entries)));
}

function clientData(type: string, challenge: string, { origin }: Circumstances): Uint8Array {
  return utf8ToBytes(JSON.stringify({ type, challenge, origin }));
}

function authenticatorData(
  domain: string,
  { userVerified = true }: Circumstances,
  newKey: Uint8Array[] = [],
): Uint8Array {
  const flags =
    USER_PRESENT | (userVerified ? USER_VERIFIED : 0) | (newKey.length > 0 ? HOLDS_NEW_KEY : 0);
  return concatBytes(sha256(utf8ToBytes(domain)), Uint8Array.of(flags), NO_COUNTER, ...newKey);
}

/** An ES256 passkey in plain JavaScript. Its key follows from its seed, so it is no secret. */
export function softwarePasskey(seed: string): SoftwarePasskey {
  const secretKey = sha256(utf8ToBytes(seed));
  const point = p256.getPublicKey(secretKey, false);
  // Key type EC2, algorithm ES256, curve P-256, x, y.
  const publicKey = cborMap(
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, point.slice(1, 33)],
    [-3, point.slice(33)],
  );
  const rawId = sha256(publicKey);
  const credential = { id: encode(rawId), rawId: encode(rawId), type: 'public-key' } as const;

  return {
    id: credential.id,
    publicKey,
    attest({ rp, challenge }, circumstances) {
      const newKey = [NO_MODEL, Uint8Array.of(0, rawId.length), rawId, publicKey];
      const data = authenticatorData(rp.id, circumstances, newKey);
      const response = {
        clientDataJSON: encode(clientData('webauthn.create', challenge, circumstances)),
        attestationObject: encode(
          cborMap(['fmt', 'none'], ['attStmt', new Map()], ['authData', data]),
        ),
      };
      return { ...credential, response };
    },
    assert({ rpId, challenge }, circumstances) {
      const client = clientData('webauthn.get', challenge, circumstances);
      const data = authenticatorData(rpId, circumstances);
      const signature = p256.sign(concatBytes(data, sha256(client)), secretKey, { format: 'der' });
      const response = {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(signature),
      };
      return { ...credential, response };
    },
  };
}

export function demoSeed(role: Role): string {
  return `Brunoise test login: ${role}`;
}

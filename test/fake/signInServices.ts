const credential = {
  id: 'passkey',
  rawId: 'passkey',
  type: 'public-key',
  response: { clientDataJSON: '', attestationObject: '', authenticatorData: '', signature: '' },
};

export function fakeSignInServices() {
  return {
    passkeys: { create: jest.fn(async () => credential), get: jest.fn(async () => credential) },
  };
}

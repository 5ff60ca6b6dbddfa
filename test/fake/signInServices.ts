export function fakeSignInServices() {
  return {};
}

export function fakeFloorServices() {
  return {};
}

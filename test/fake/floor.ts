export function fakeFloor(_tables) {
  return {};
}

export function fakeMargins(_tables) {
  return {};
}

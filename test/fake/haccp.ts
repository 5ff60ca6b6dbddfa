export function fakeHaccp(_tables) {
  return {};
}

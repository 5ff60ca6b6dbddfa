export function fakeImports(_tables) {
  return {};
}

export function fakeAccounts(_tables) {
  return {};
}

export function fakeRecipeSheets(_tables) {
  return {};
}

export const today = {
  firstSteps: {
    title: 'Cost your first dish',
    message:
      'Write or paste a recipe. Brunoise asks for the prices as you go, and shows the margin.',
    recipe: 'Add a recipe',
    ingredient: 'Add an ingredient',
    invoice: 'Import an invoice',
  },
} as const;

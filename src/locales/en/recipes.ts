export const recipes = {
  atLeast: 'at least {{cost}}',
  atMost: 'at most {{margin}}',
  incomplete: 'incomplete',
  noPrice: 'no price',
  belowTarget: '{{margin}}, below target',
} as const;

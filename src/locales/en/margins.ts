export const margins = {} as const;

export const haccp = {} as const;

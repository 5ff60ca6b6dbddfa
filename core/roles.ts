export const ROLES = ['manager', 'chef', 'cook'] as const;
export type Role = (typeof ROLES)[number];

export const EVERYONE: readonly Role[] = ROLES;
/** Those who may see prices, costs and margins. */
export const CHEFS_AND_MANAGERS: readonly Role[] = ['manager', 'chef'];
export const MANAGERS: readonly Role[] = ['manager'];

export interface SignInServices {}

export const deviceSignInServices: SignInServices = {};

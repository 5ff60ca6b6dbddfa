import type { Role } from '@brunoise/core/roles';
import { layOut, type Block } from './layout';
import type { Mail } from './mailer';

export interface Addressee {
  email: string;
  name: string;
  role: Role;
  organization: string;
  /** The address that people open Brunoise at. */
  site: string;
}

function waysIn({ site, email }: Addressee, code: string): Block[] {
  return [
    { label: 'Open Brunoise', link: `${site}/join?${new URLSearchParams({ email, code })}` },
    'Or choose "I have a code" on the sign-in screen, and type:',
    { code },
  ];
}

export function inviteLetter(to: Addressee, code: string): Mail {
  return layOut(to.email, `Join ${to.organization} on Brunoise`, [
    `Hello ${to.name},`,
    `You are invited to ${to.organization} as a ${to.role}. Open this link on the phone that you use in the kitchen, and press "Create passkey". From then on your face or fingerprint signs you in.`,
    ...waysIn(to, code),
    'The invite works once, within 7 days.',
  ]);
}

export function recoveryLetter(to: Addressee, code: string): Mail {
  return layOut(to.email, `Get back into ${to.organization} on Brunoise`, [
    `Hello ${to.name},`,
    'Open this link on your new phone, and press "Create passkey".',
    ...waysIn(to, code),
    'It works once, within 15 minutes. If your old phone is lost, remove its passkey under Profile afterwards.',
    'If you did not ask for this, ignore it and pass it to nobody.',
  ]);
}

export function newPasskeyLetter(to: Addressee, device: string): Mail {
  return layOut(to.email, 'A new passkey was added to your Brunoise account', [
    `Hello ${to.name},`,
    `A new passkey (${device}) can now sign in as you at ${to.organization}.`,
    'If that was not you, remove it under Profile, or ask your manager to remove it.',
  ]);
}

export function newAddressLetter(to: Addressee, newAddress: string): Mail {
  return layOut(to.email, 'The e-mail address of your Brunoise account was changed', [
    `Hello ${to.name},`,
    `A manager of ${to.organization} changed your address to ${newAddress}. Codes for a new phone now go there.`,
    'If you did not expect this, talk to your manager.',
  ]);
}

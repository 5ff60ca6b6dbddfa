/** The invites and recovery codes that an address has been mailed, oldest first. */
export function mailedCodes(mails, address) {
  return mails
    .filter(({ to }) => to === address)
    .flatMap(({ text }) => text.match(/\S+\/join\?\S+/) ?? [])
    .map((link) => ({ link, ...Object.fromEntries(new URL(link).searchParams) }));
}

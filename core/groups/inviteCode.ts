/** No 0 or O, no 1, I or L, no 5 or S, no 2 or Z, no 8 or B, no U or V. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;

export const makeInviteCode = (randomBelow: (bound: number) => number): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomBelow(INVITE_ALPHABET.length)]).join(
    '',
  );

const normaliseInviteCode = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase();

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i;

/** Returns the code in `text`, which is a code or any text with an invite link, or null if it contains neither. */
export function parseInviteCode(text: string): string | null {
  const code = normaliseInviteCode(LINK_PATTERN.exec(text)?.[1] ?? text);
  return CODE_PATTERN.test(code) ? code : null;
}

/** Splits `code` into two blocks for display, such as `ACDE 3467`. */
export const formatInviteCode = (code: string): string =>
  `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;

/** No 0 or O, no 1, I or L, no 5 or S, no 2 or Z, no 8 or B, no U or V. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_CODE_LENGTH = 8;

export const makeInviteCode = (randomBelow: (bound: number) => number): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomBelow(INVITE_ALPHABET.length)]).join(
    '',
  );

export const normaliseInviteCode = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase();

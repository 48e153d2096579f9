/** The form in which text is compared for search: no case and no accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/’/g, "'");

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const initialOf = (name: string): string => ([...name.trim()][0] ?? '').toUpperCase();

/** Replaces each space in `text` with a no-break space. */
export const preventLineBreaks = (text: string): string => text.replaceAll(' ', '\u00a0');

import { foldText } from '@/core/text';

type ServiceCategory = 'video' | 'music' | 'gaming' | 'software' | 'lifestyle';

export type ServiceGlyph =
  | 'tv'
  | 'film'
  | 'play'
  | 'football'
  | 'headset'
  | 'musical-notes'
  | 'book'
  | 'game-controller'
  | 'cloud'
  | 'apps'
  | 'color-palette'
  | 'key'
  | 'shield-checkmark'
  | 'cube'
  | 'bicycle'
  | 'language'
  | 'fitness'
  | 'newspaper'
  | 'wifi'
  | 'call'
  | 'flash'
  | 'home'
  | 'repeat';

export interface ServiceStyle {
  /** A hex colour with a contrast of at least 3:1 against the white glyph. */
  colour: string;
  glyph: ServiceGlyph;
}

export interface Service extends ServiceStyle {
  name: string;
  category: ServiceCategory;
  /** Other spellings that identify the service. */
  aliases?: readonly string[];
}

export const SERVICES: readonly Service[] = [
  { name: 'Netflix', category: 'video', colour: '#C62F2B', glyph: 'tv' },
  { name: 'Disney+', category: 'video', colour: '#1B46B8', glyph: 'film' },
  { name: 'Prime Video', category: 'video', colour: '#0B79C2', glyph: 'play' },
  { name: 'YouTube Premium', category: 'video', colour: '#D92B22', glyph: 'play', aliases: ['YouTube'] },
  { name: 'Apple TV', category: 'video', colour: '#63636E', glyph: 'tv' },
  { name: 'HBO Max', category: 'video', colour: '#4B32C9', glyph: 'film', aliases: ['HBO'] },
  { name: 'Paramount+', category: 'video', colour: '#0F62E0', glyph: 'film' },
  { name: 'NOW', category: 'video', colour: '#0A7178', glyph: 'tv', aliases: ['NOW TV'] },
  { name: 'Sky', category: 'video', colour: '#2456C9', glyph: 'tv' },
  { name: 'DAZN', category: 'video', colour: '#4C6572', glyph: 'football' },
  { name: 'Canal+', category: 'video', colour: '#5C5C66', glyph: 'tv', aliases: ['Canal Plus', 'myCanal'] },
  { name: 'Movistar Plus+', category: 'video', colour: '#0B7FBF', glyph: 'tv', aliases: ['Movistar'] },
  { name: 'Mediaset Infinity', category: 'video', colour: '#A3308F', glyph: 'tv' },
  { name: 'ITVX', category: 'video', colour: '#1E5566', glyph: 'tv' },
  { name: 'Filmin', category: 'video', colour: '#07866A', glyph: 'film' },
  { name: 'Crunchyroll', category: 'video', colour: '#D95B0C', glyph: 'play' },
  { name: 'Spotify', category: 'music', colour: '#15803D', glyph: 'headset' },
  { name: 'Apple Music', category: 'music', colour: '#DE2B4B', glyph: 'musical-notes' },
  { name: 'Deezer', category: 'music', colour: '#8A33DB', glyph: 'musical-notes' },
  { name: 'Amazon Music', category: 'music', colour: '#0C8791', glyph: 'musical-notes' },
  { name: 'YouTube Music', category: 'music', colour: '#D92B22', glyph: 'musical-notes' },
  { name: 'Tidal', category: 'music', colour: '#5C5C66', glyph: 'headset' },
  { name: 'Audible', category: 'music', colour: '#C96A06', glyph: 'book' },
  { name: 'Storytel', category: 'music', colour: '#DB4A1F', glyph: 'book' },
  {
    name: 'PlayStation Plus',
    category: 'gaming',
    colour: '#0F56B3',
    glyph: 'game-controller',
    aliases: ['PlayStation', 'PS Plus'],
  },
  {
    name: 'Xbox Game Pass',
    category: 'gaming',
    colour: '#157A18',
    glyph: 'game-controller',
    aliases: ['Xbox', 'Game Pass'],
  },
  {
    name: 'Nintendo Switch Online',
    category: 'gaming',
    colour: '#D6202B',
    glyph: 'game-controller',
    aliases: ['Nintendo'],
  },
  { name: 'Apple Arcade', category: 'gaming', colour: '#DE4B3F', glyph: 'game-controller' },
  { name: 'iCloud+', category: 'software', colour: '#1D6FD1', glyph: 'cloud' },
  { name: 'Google One', category: 'software', colour: '#2E6FE0', glyph: 'cloud' },
  { name: 'Dropbox', category: 'software', colour: '#0B5CE6', glyph: 'cloud' },
  { name: 'Microsoft 365', category: 'software', colour: '#CC4214', glyph: 'apps', aliases: ['Office 365'] },
  { name: 'Apple One', category: 'software', colour: '#63636E', glyph: 'apps' },
  { name: 'Canva', category: 'software', colour: '#6E35D9', glyph: 'color-palette' },
  { name: '1Password', category: 'software', colour: '#1565D1', glyph: 'key' },
  { name: 'NordVPN', category: 'software', colour: '#3D5BE3', glyph: 'shield-checkmark' },
  { name: 'Amazon Prime', category: 'lifestyle', colour: '#0B79C2', glyph: 'cube' },
  {
    name: 'Deliveroo Plus',
    category: 'lifestyle',
    colour: '#058C82',
    glyph: 'bicycle',
    aliases: ['Deliveroo'],
  },
  { name: 'Uber One', category: 'lifestyle', colour: '#5C5C66', glyph: 'bicycle' },
  { name: 'Glovo Prime', category: 'lifestyle', colour: '#B07C00', glyph: 'bicycle', aliases: ['Glovo'] },
  { name: 'Duolingo', category: 'lifestyle', colour: '#3F9108', glyph: 'language' },
  { name: 'Strava', category: 'lifestyle', colour: '#DE4A08', glyph: 'fitness' },
  { name: 'Basic-Fit', category: 'lifestyle', colour: '#D46507', glyph: 'fitness' },
  { name: 'Readly', category: 'lifestyle', colour: '#A87A05', glyph: 'newspaper' },
];

/** Styles for typed names outside the catalogue, by keyword in English, Italian, French and Spanish. */
const KEYWORD_STYLES: readonly (ServiceStyle & { pattern: RegExp })[] = [
  { colour: '#0C8791', glyph: 'wifi', pattern: /\b(internet|broadband|wi ?fi|fibre|fibra)\b/ },
  { colour: '#2456C9', glyph: 'call', pattern: /\b(phone|mobile|telefono|telephone|movil)\b/ },
  { colour: '#B07C00', glyph: 'flash', pattern: /\b(electricity|electricite|energy|luce|luz|gas|gaz)\b/ },
  { colour: '#6E35D9', glyph: 'home', pattern: /\b(rent|affitto|loyer|alquiler)\b/ },
  { colour: '#DB4A1F', glyph: 'fitness', pattern: /\b(gym|palestra|sport|gimnasio)\b/ },
  { colour: '#1D6FD1', glyph: 'cloud', pattern: /\b(cloud|nube)\b/ },
  { colour: '#A3308F', glyph: 'tv', pattern: /\btv\b/ },
];

const DEFAULT_STYLE: ServiceStyle = { colour: '#5F56C7', glyph: 'repeat' };

/** Returns the folded words of `text`, each with a space on both sides, for whole-word comparison. */
const normalizeWords = (text: string): string =>
  ` ${foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()} `;

const listSpellings = ({ name, aliases = [] }: Service): string[] => [name, ...aliases].map(normalizeWords);

/** Longest first, so that "YouTube Music" takes precedence over "YouTube". */
const SPELLINGS = SERVICES.flatMap((service) =>
  listSpellings(service).map((spelling) => ({ spelling, service })),
).sort((a, b) => b.spelling.length - a.spelling.length);

/** Service names that are also ordinary words, and so match only the entire text. */
const AMBIGUOUS_SPELLINGS = ['NOW', 'Canal+'].map(normalizeWords);

/** Returns the catalogue service that `name` contains as whole words ("Spotify Family"), or undefined. */
export function findService(name: string): Service | undefined {
  const words = normalizeWords(name);
  return SPELLINGS.find(({ spelling }) =>
    AMBIGUOUS_SPELLINGS.includes(spelling) ? words === spelling : words.includes(spelling),
  )?.service;
}

/** Returns a key that is equal for two names of the same service, whether or not it is in the catalogue. */
export const getServiceKey = (name: string): string => foldText(findService(name)?.name ?? name.trim());

export const getServiceStyle = (name: string): ServiceStyle =>
  findService(name) ?? KEYWORD_STYLES.find(({ pattern }) => pattern.test(foldText(name))) ?? DEFAULT_STYLE;

/** Returns the services whose name or alias contains `query`, and the service that `query` itself names. */
export function searchServices(query: string): Service[] {
  const fragment = foldText(query.trim());
  const namedService = findService(query);
  return SERVICES.filter(
    (service) =>
      service === namedService ||
      [service.name, ...(service.aliases ?? [])].some((spelling) => foldText(spelling).includes(fragment)),
  );
}

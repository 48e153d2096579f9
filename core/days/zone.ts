import type { Day } from './day';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formats.set(timeZone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatIn(name);
    return true;
  } catch {
    return false;
  }
}

/** The calendar day at a moment in a time zone. A zone that this engine doesn't know counts as UTC. */
export function dayAt(time: number, timeZone: string): Day {
  const [month, date, year] = formatIn(isTimeZone(timeZone) ? timeZone : 'UTC')
    .format(time)
    .split('/');
  return `${year}-${month}-${date}`;
}

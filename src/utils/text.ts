import { NO_BREAK_SPACE } from '../constants/text';

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalize(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** For a small `count` of a `noun` with a regular plural: "1 day", "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count}${NO_BREAK_SPACE}${noun}${count === 1 ? '' : 's'}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Keeps a right-to-left `text` from reordering the sentence around it (Unicode FSI and PDI). */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

const MAXIMUM_SOURCE_NAME_LENGTH = 40;

/** A device's name for use inside a sentence. It is cut between code points. */
export function formatSourceName(name: string): string {
  const characters = [...name];
  const ellipsis = characters.length > MAXIMUM_SOURCE_NAME_LENGTH ? '…' : '';
  return isolateText(characters.slice(0, MAXIMUM_SOURCE_NAME_LENGTH).join('') + ellipsis);
}

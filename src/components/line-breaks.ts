/** Keeps a value such as "Left 5 min" on one line. */
export function preventBreaksAroundNumbers(text: string): string {
  return text.replace(/ ?\d+ ?/g, (match) => match.replace(/ /g, '\u00a0'));
}

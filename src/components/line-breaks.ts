const NO_BREAK_SPACE = '\u00a0';

export function preventBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps a value such as "Left 5 min" on one line. A line can end with "·" but not start with it. */
export function preventBreaksAroundNumbers(text: string): string {
  return text.replace(/ ?\d+ ?| ·/g, preventBreaks).replaceAll(`·${NO_BREAK_SPACE}`, '· ');
}

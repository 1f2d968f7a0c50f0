const NO_BREAK_SPACE = '\u00a0';

export function preventBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps a value such as "Left 5 min" on one line, and a "·" from starting a line. A line can end after "·". */
export function preventBreaksAroundNumbers(text: string): string {
  return text.replace(/ ?\d+ ?| ·/g, preventBreaks).replaceAll(`·${NO_BREAK_SPACE}`, '· ');
}

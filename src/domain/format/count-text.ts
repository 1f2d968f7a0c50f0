/** Returns "1 feed" or "2 feeds". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "1 entry" or "12,677 entries". */
export function formatEntryCount(count: number): string {
  return `${count.toLocaleString()} ${count === 1 ? 'entry' : 'entries'}`;
}

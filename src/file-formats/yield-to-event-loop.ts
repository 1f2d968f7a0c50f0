/** Resolves in a later macrotask, so that touches and renders run between the steps of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

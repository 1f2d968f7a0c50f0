/** On a phone, Skia is a native module that needs no loading. */
export async function loadSkia(): Promise<void> {}

/** The pinned actions must leave room for the summary, so their text grows only this far. */
export const ACTION_TEXT_MAXIMUM_SCALE = 1.3;

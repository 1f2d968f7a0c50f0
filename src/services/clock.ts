export interface Clock {
  /** Returns the current time in epoch milliseconds. It can move backward. */
  getNow: () => number;
  /** Calls `listener` several times a second and returns the function that unsubscribes it. */
  subscribeToTicks: (listener: () => void) => () => void;
}

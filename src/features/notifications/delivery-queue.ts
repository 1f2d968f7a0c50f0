export interface DeliveryQueue<Value> {
  /** Delivers `value`, unless it equals the last value that was delivered. It never throws. */
  enqueue: (value: Value) => void;
  /** Makes the next value be delivered even if it is unchanged. */
  invalidate: () => void;
}

/**
 * Runs one `deliver` at a time. Of the values enqueued during a delivery, only the last is
 * delivered. A failure goes to `onError`, and the next value is then delivered in any case.
 */
export function createDeliveryQueue<Value extends object>(
  deliver: (value: Value) => Promise<void>,
  onError: (error: unknown) => void,
): DeliveryQueue<Value> {
  let pendingValue: Value | null = null;
  let deliveredJson: string | null = null;
  let isDelivering = false;

  async function deliverIfChanged(value: Value): Promise<void> {
    const json = JSON.stringify(value);
    if (json === deliveredJson) {
      return;
    }
    deliveredJson = json;
    try {
      await deliver(value);
    } catch (error) {
      deliveredJson = null;
      onError(error);
    }
  }

  async function deliverPendingValues(): Promise<void> {
    isDelivering = true;
    while (pendingValue !== null) {
      const value = pendingValue;
      pendingValue = null;
      await deliverIfChanged(value);
    }
    isDelivering = false;
  }

  return {
    enqueue(value) {
      pendingValue = value;
      if (!isDelivering) {
        void deliverPendingValues();
      }
    },
    invalidate() {
      deliveredJson = null;
    },
  };
}

/** Takes `amount` of the capacity until the request's signal aborts, or returns false where it does not fit. */
type Admit = (request: AbortSignal, amount?: number) => boolean;

/** Shares a fixed capacity, of places in a queue or of bytes, between the requests in progress. */
export function createAdmission(capacity: number): Admit {
  const held = new WeakMap<AbortSignal, number>();
  const heldBy = (request: AbortSignal) => held.get(request) ?? 0;
  let free = capacity;

  return (request, amount = 1) => {
    if (request.aborted || amount > free) return false;
    if (!held.has(request)) request.addEventListener('abort', () => (free += heldBy(request)));
    held.set(request, heldBy(request) + amount);
    free -= amount;
    return true;
  };
}

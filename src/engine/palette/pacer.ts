const TURN_MS = 12;

/** Hermes has no JIT. Long work calls the returned function often, and it pauses when the screen is due a turn. */
export function pacer() {
  let turnStart = Date.now();
  return async () => {
    if (Date.now() - turnStart > TURN_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      turnStart = Date.now();
    }
  };
}

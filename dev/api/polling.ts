const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 60_000;

/** Calls `readValue` until it resolves to something other than undefined. */
export async function pollUntilDefined<Value>(
  description: string,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms: ${description}`);
}

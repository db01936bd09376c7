/** Undefined for anything that is not JSON, which leaves the judging to a schema. */
export function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

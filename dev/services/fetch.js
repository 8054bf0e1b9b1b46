import { RELAY_URL } from "../server-urls";

/** A GET with `redirect: "manual"`, whose reply a browser would hide. */
export async function fetchThroughRelay(url, { headers, signal } = {}) {
  const response = await fetch(`${RELAY_URL}/fetch`, {
    method: "POST",
    body: JSON.stringify({ url, headers }),
    signal,
  });
  if (!response.ok) {
    throw new Error(`Fetch relay failed: ${await response.text()}`);
  }
  const responseInit = JSON.parse(response.headers.get("X-Response-Init"));
  return new Response(response.body, responseInit);
}

const TOKEN_KEY = 'operatorToken';
const TIMEOUT_MS = 15_000;

/** The token lasts as long as the tab. */
export const session = {
  token: () => sessionStorage.getItem(TOKEN_KEY),
  start: (token) => sessionStorage.setItem(TOKEN_KEY, token),
  end: () => sessionStorage.removeItem(TOKEN_KEY),
};

/** The server's answer. A refusal throws its message, unless `wordings` has another for its code. */
export async function call(method, path, body, wordings = {}) {
  const response = await fetch(path, {
    method,
    headers: {
      // A header cannot carry accents, which no token has but a Vietnamese keyboard adds.
      authorization: `Bearer ${session.token()?.replace(/[^ -~]/g, '?')}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new Error('The server did not answer. What you typed is still here: try again.');
  });
  if (response.ok) return response.status === 204 ? null : response.json();
  if (response.status === 401 || response.status === 403) session.end();
  const { message, code } = await response.json().catch(() => ({}));
  throw new Error(wordings[code] ?? message ?? `The server answered ${response.status}. Try again.`);
}

const TOKEN_KEY = 'operatorToken';
const TIMEOUT_MS = 15_000;

/** The token lasts as long as the tab. */
export const session = {
  token: () => sessionStorage.getItem(TOKEN_KEY),
  start: (token) => sessionStorage.setItem(TOKEN_KEY, token),
  end: () => sessionStorage.removeItem(TOKEN_KEY),
};

export async function call(method, path, body) {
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
  if (code === 'needs-correction')
    throw new Error('Someone has just published this draw with other numbers. Compare them, and try again.');
  throw new Error(message ?? `The server answered ${response.status}. Try again.`);
}

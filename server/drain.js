const SWEEP_MS = 50;
const GRACE_MS = 5_000;

/** On close, ends each connection once it has its answer. Node would wait for the client to hang up. */
export function drainOnClose(server) {
  server.addHook('preClose', async () => {
    if (!server.server.listening) return;
    const sweep = setInterval(() => server.server.closeIdleConnections(), SWEEP_MS).unref();
    const deadline = setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    server.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}

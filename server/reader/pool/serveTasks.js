/** The worker's side of a pool: says that it is ready, then answers each task. A failure ends the process. */
export function serveTasks(handle) {
  const answer = (result) =>
    process.send({
      result,
      memory: { now: process.memoryUsage.rss(), peak: process.resourceUsage().maxRSS * 1024 },
    });
  // Ctrl-C reaches the whole process group; the worker finishes its task and leaves with its parent.
  process.on('SIGINT', () => {});
  process.on('message', async (task) => answer(await handle(task)));
  answer();
}

// expo-image-manipulator resizes pixel by pixel in JavaScript on the web, which takes seconds for a phone photo.
// The worker starts with the app, while the network that has its script is still there.
const worker = new Worker(new URL('./shrinkWorker.web', window.location.href));
const workerFailure = new Promise((resolve) => {
  worker.onerror = () => resolve({ error: new Error('The photo worker did not start') });
});

export async function toJpeg({ uri, file }) {
  URL.revokeObjectURL(uri);
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
  worker.postMessage(file, [port2]);
  const { blob, error } = await Promise.race([answer, workerFailure]);
  port1.close();
  if (error) throw error;
  return { uri: URL.createObjectURL(blob), blob };
}

export const photoPart = ({ blob }) => [blob, 'ticket.jpg'];

import { create as createHttp } from 'axios';
import { RequestError } from './RequestError';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 15_000;

/** The server's routes. Every failure is a RequestError. */
export function createApi({ baseURL, photoPart }) {
  // Expo's fetch cannot send a file by its uri, so the adapter is pinned.
  const http = createHttp({ baseURL, adapter: 'xhr' });

  // A deadline of our own, because on iOS axios's timeout only measures silence.
  async function request(config, { timeout = TIMEOUT_MS, signal } = {}) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const deadline = setTimeout(abort, timeout);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await http.request({ ...config, signal: controller.signal });
    } catch ({ response }) {
      if (controller.signal.aborted) throw new RequestError(signal?.aborted ? 'cancelled' : 'timeout');
      if (!response?.status) throw new RequestError('offline');
      throw new RequestError('refused', {
        status: response.status,
        retryAfterSeconds: Number(response.headers['retry-after']),
      });
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function getRecords(url, params) {
    const { data, headers } = await request({ url, params });
    return { records: data, answeredAt: Date.parse(headers.date) || null };
  }

  return {
    results: (region, date) => getRecords('/results', { region, date }),
    vietlott: (date) => getRecords('/vietlott', { date }),

    async serverTime() {
      const { status, headers } = await request({ url: '/health' });
      const time = Date.parse(headers.date);
      // A Wi-Fi sign-in page answers too, with a 200 and a clock of its own.
      if (status !== 204 || !time) throw new RequestError('malformed');
      return time;
    },

    async recognize(photo, { signal, onProgress }) {
      const data = new FormData();
      data.append('image', ...photoPart(photo));
      const onUploadProgress = ({ progress }) => onProgress(progress ?? 0);
      const config = { method: 'post', url: '/recognize', data, onUploadProgress };
      return (await request(config, { timeout: UPLOAD_TIMEOUT_MS, signal })).data;
    },

    async sendFeedback(data) {
      const { headers } = await request({ method: 'post', url: '/feedback', data });
      if (headers['content-type']?.includes('html')) throw new RequestError('malformed');
    },

    sendDiagnostics: (data) => request({ method: 'post', url: '/diagnostics', data }),
  };
}

import { createReadStream } from 'node:fs';

const CHUNK_BYTES = 1024 * 1024;

/** The bytes of a file or pipe, up to one past `limit`, so that a huge one can be refused unread. */
export const readUpTo = async (file, limit) =>
  Buffer.concat(await createReadStream(file, { end: limit, highWaterMark: CHUNK_BYTES }).toArray());

import multipart from '@fastify/multipart';
import createError from 'http-errors';
import { CONFIDENT_READING, REGIONS, TICKET_FIELDS } from '../../rules/index.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, tooManyBytes } from '../reader/prepare/limits.js';
import { date, described, listOf, nullable, object, refusals, text } from './schemas.js';

const RETRY_AFTER_SECONDS = 2;
// The photo, with room for the form's boundaries and its few small fields.
const LARGEST_UPLOAD_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

const READING = object({
  number: nullable({ ...text, pattern: '^\\d{5,6}$' }),
  stationId: nullable(text),
  drawDate: nullable(date),
  region: nullable({ ...text, enum: [...REGIONS, null] }),
  confidence: { type: 'number', minimum: 0, maximum: 1 },
  doubtful: listOf({ ...text, enum: TICKET_FIELDS }),
});

const schema = {
  summary: 'Read a photo of a ticket',
  description:
    `A JPEG, PNG or WebP of up to ${MAX_PHOTO_BYTES / 2 ** 20} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels. ` +
    `Below a confidence of ${CONFIDENT_READING}, a person must check the fields named in \`doubtful\`.`,
  consumes: ['multipart/form-data'],
  body: object({ image: { ...text, format: 'binary' } }),
  response: { 200: described('Unread fields are null', READING), ...refusals },
};

async function uploadedPhoto(request) {
  if (!request.isMultipart())
    throw createError(415, 'Send the photo as multipart/form-data, in the field "image"');
  // The parser would say so only after the whole upload.
  if (request.headers['content-length'] > LARGEST_UPLOAD_BYTES) throw tooManyBytes();
  try {
    const part = await request.file();
    if (part?.fieldname === 'image') return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooManyBytes();
    throw createError(400, 'The upload is truncated or malformed', { cause: error });
  }
  throw createError(400, 'No file in the field "image"');
}

export default async function recognizeRoutes(server, { reader, perMinute }) {
  await server.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  });

  server.post(
    '/recognize',
    {
      schema,
      // The body is a stream, which uploadedPhoto checks; its schema is for the API's description.
      validatorCompiler: () => () => true,
      config: { rateLimit: perMinute > 0 && { max: perMinute } },
    },
    async (request, reply) => {
      // request.signal would not do: it also fires when the upload has been read to its end.
      const abandoned = new AbortController();
      reply.raw.once('close', () => abandoned.abort(createError(400, 'The upload was abandoned')));
      try {
        return await reader.read(await uploadedPhoto(request), { signal: abandoned.signal });
      } catch (error) {
        if (error.statusCode === 503) reply.header('Retry-After', RETRY_AFTER_SECONDS);
        throw error;
      }
    },
  );
}

import multipart from '@fastify/multipart';
import createError from 'http-errors';
import { REGIONS } from '../../rules/index.js';
import { MAX_PHOTO_BYTES, tooManyBytes } from '../reader/prepare/limits.js';

const RETRY_AFTER_SECONDS = 2;

const READING = {
  type: 'object',
  required: ['number', 'stationId', 'drawDate', 'region', 'confidence', 'doubtful'],
  properties: {
    number: { type: ['string', 'null'], pattern: '^\\d{5,6}$' },
    stationId: { type: ['string', 'null'] },
    drawDate: { type: ['string', 'null'], format: 'date' },
    region: { type: ['string', 'null'], enum: [...REGIONS, null] },
    confidence: { type: 'number', minimum: 0, maximum: 1 },
    doubtful: { type: 'array', items: { type: 'string', enum: ['number', 'stationId', 'drawDate'] } },
  },
};

const schema = {
  summary: 'Read a photo of a ticket',
  description:
    'A JPEG, PNG or WebP of up to 15 MB and 64 megapixels. Unread fields are null. ' +
    'Below a confidence of 0.8, a person must check the fields named in `doubtful`.',
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['image'], properties: { image: { type: 'string', format: 'binary' } } },
  response: { 200: READING },
};

async function uploadedPhoto(request) {
  if (!request.isMultipart())
    throw createError(415, 'Send the photo as multipart/form-data, in the field "image"');
  try {
    const part = await request.file();
    if (part?.fieldname === 'image') return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooManyBytes();
    throw createError(400, 'The upload is truncated or malformed', { cause: error });
  }
  throw createError(400, 'No file in the field "image"');
}

export default async function recognize(app, { reader, perMinute }) {
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  });

  app.post(
    '/recognize',
    {
      schema,
      // The body is a stream, which uploadedPhoto checks; its schema is for the API's description.
      validatorCompiler: () => () => true,
      config: { rateLimit: perMinute > 0 && { max: perMinute, timeWindow: '1 minute' } },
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

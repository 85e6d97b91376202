import { setTimeout as sleep } from 'node:timers/promises';
import multer from 'multer';
import pLimit from 'p-limit';
import { MAX_PHOTO_BYTES } from '../../../common/rules.js';
import { Refusal } from '../refusal.js';

// On a fast link, several large uploads would be parsed as fast as they come, and nothing else
// would run meanwhile. So all uploads share one pace, of a chunk of about 64 kB at a time.
const MS_PER_CHUNK = 2;
const inTurn = pLimit(1);

/** Into one buffer, since keeping the chunks to join them would set off twice the collections. */
async function readAtPace(req, stream) {
  const announced = Number(req.get('Content-Length') ?? Infinity);
  const buffer = Buffer.alloc(Math.min(announced, MAX_PHOTO_BYTES));
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.copy(buffer, size);
    await inTurn(sleep, MS_PER_CHUNK);
  }
  return { buffer: buffer.subarray(0, size) };
}

/** A storage engine, as multer defines them. */
const pacedMemoryStorage = {
  _handleFile(req, { stream }, done) {
    readAtPace(req, stream).then((file) => done(null, file), done);
  },
  _removeFile: (req, file, done) => done(null),
};

const readPart = multer({
  storage: pacedMemoryStorage,
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('photo');

/** Leaves the upload in `req.file`, in memory: the original never touches the disk. */
export const photoUpload = (req, res, next) =>
  readPart(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      const message = `Choose a photo of at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
      return next(new Refusal(413, 'too_large', message));
    }
    if (req.file && !error) return next();
    next(new Refusal(400, 'invalid', 'Send one picture, in the multipart field “photo”.'));
  });

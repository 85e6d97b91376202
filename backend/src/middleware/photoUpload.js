import multer from 'multer';
import { MAX_PHOTO_BYTES } from '../../../common/rules.js';
import { Refusal } from '../refusal.js';

const readPart = multer({
  storage: multer.memoryStorage(),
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

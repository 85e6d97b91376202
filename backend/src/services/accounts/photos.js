import pLimit from 'p-limit';
import sharp from 'sharp';
import { HOUR } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from './locks.js';
import { throttle } from './throttle.js';

const SIDE_PIXELS = 512;
const MAX_MEGAPIXELS = 64;
const PHOTOS_PER_USER = { name: 'photos', limit: 30, windowMs: HOUR };

// Only the readers of photographs, so that an upload never reaches that of SVG, say.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// Nobody's original stays in memory.
sharp.cache(false);

// A large photo takes hundreds of megabytes and a thread of the pool that routes also run on, so
// photos are read one at a time, on one core.
sharp.concurrency(1);
const oneAtATime = pLimit(1);
const MAX_PHOTOS_WAITING = 20;

/** Upright, square and small. Nothing but the pixels is carried over, so no place or camera is. */
async function reencode(bytes) {
  try {
    return await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    const message = /pixel limit/.test(error.message)
      ? `Choose a photo of at most ${MAX_MEGAPIXELS} megapixels.`
      : 'That file could not be read as a photo. Choose a JPEG, PNG or WebP.';
    throw new Refusal(400, 'bad_photo', message);
  }
}

/** A new photo gets a new address, and the old one stops working. */
export async function replacePhoto(ctx, userId, bytes) {
  await throttle(ctx, PHOTOS_PER_USER, userId);
  if (oneAtATime.pendingCount >= MAX_PHOTOS_WAITING) {
    throw new Refusal(429, 'too_many', 'Many photos are being saved just now. Try again soon.');
  }
  const jpeg = await oneAtATime(reencode, bytes);
  await withUserLocked(ctx, userId, async (tx) => {
    await tx.photo.deleteMany({ where: { userId } });
    const { id } = await tx.photo.create({ data: { userId, jpeg }, select: { id: true } });
    await tx.user.update({ where: { id: userId }, data: { photoUrl: `/photos/${id}` } });
  });
}

export async function readPhoto(ctx, id) {
  const photo = await ctx.db.photo.findUnique({ where: { id } });
  if (!photo) throw notFound('photo');
  return photo.jpeg;
}

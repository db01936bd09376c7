import { HOUR, MAX_PHOTO_MEGAPIXELS, Refusal } from '@fullchair/domain';
import type { Photo } from '@fullchair/domain';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { only } from '../../db/rows';
import { photos } from '../../db/tables/photos';
import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/settings';
import { sign } from '../../platform/signing';

interface ResizedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

const FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = { full: 1600, thumbnail: 400 };

function throwNotAnImage(): never {
  throw new Refusal('invalid_input', "That file isn't a JPEG, PNG or WebP photo.");
}

/** Writes the picture afresh, which also drops its location and all other metadata. */
export async function resizePhoto(base64: string): Promise<ResizedPhoto> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length === 0) throwNotAnImage();
  const image = sharp(bytes, {
    limitInputPixels: false,
    autoOrient: true,
  });
  const { format, width, height } = await image.metadata().catch(throwNotAnImage);
  if (!FORMATS.includes(format)) throwNotAnImage();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `Use a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const encodeResized = (side: number): Promise<Buffer> =>
    image
      .clone()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ effort: 1 })
      .toBuffer()
      .catch(throwNotAnImage);
  const [full, thumbnail] = await Promise.all([
    encodeResized(LONGEST_SIDE.full),
    encodeResized(LONGEST_SIDE.thumbnail),
  ]);
  return { full, thumbnail };
}

export async function storePhoto(ctx: Context, photo: typeof photos.$inferInsert): Promise<string> {
  const { id } = await ctx.db.insert(photos).values(photo).returning({ id: photos.id }).then(only);
  return id;
}

export async function deletePhotos(ctx: Context, ids: (string | null)[]): Promise<void> {
  await ctx.db.delete(photos).where(
    inArray(
      photos.id,
      ids.filter((id) => id !== null),
    ),
  );
}

export function buildPhotoUrls({ PUBLIC_URL }: Settings, ref: string): Photo {
  return {
    url: `${PUBLIC_URL}/photos/${ref}/full`,
    thumbnailUrl: `${PUBLIC_URL}/photos/${ref}/thumbnail`,
  };
}

/** Good for one to two hours. It changes only on the hour, so that the app's cache still works. */
export function buildPrivatePhotoUrls(ctx: Context, id: string): Photo {
  const expiresAt = (Math.floor(ctx.now() / HOUR) + 2) * HOUR;
  return buildPhotoUrls(ctx.settings, sign(ctx.settings, 'photo', `${id}~${expiresAt}`));
}

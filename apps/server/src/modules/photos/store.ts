import { MAX_PHOTO_MEGAPIXELS, Refusal } from '@fullchair/domain';
import type { Photo } from '@fullchair/domain';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { only } from '../../db/rows';
import { photos } from '../../db/tables/photos';
import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/settings';

export interface ResizedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

const FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = { full: 1600, thumbnail: 400 };

function notAnImage(): never {
  throw new Refusal('invalid_input', "That file isn't a JPEG, PNG or WebP photo.");
}

/** Writes the picture afresh, which also drops its location and all other metadata. */
export async function resizePhoto(base64: string): Promise<ResizedPhoto> {
  const image = sharp(Buffer.from(base64 || 'AA', 'base64'), {
    limitInputPixels: false,
    autoOrient: true,
  });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `Use a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const within = (side: number): Promise<Buffer> =>
    image
      .clone()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer()
      .catch(notAnImage);
  return { full: await within(LONGEST_SIDE.full), thumbnail: await within(LONGEST_SIDE.thumbnail) };
}

export async function storePhoto(ctx: Context, photo: ResizedPhoto): Promise<string> {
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

export function photoUrls({ PUBLIC_URL }: Settings, ref: string): Photo {
  return {
    url: `${PUBLIC_URL}/photos/${ref}/full`,
    thumbnailUrl: `${PUBLIC_URL}/photos/${ref}/thumbnail`,
  };
}

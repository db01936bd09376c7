import { z } from 'zod';
import { id } from './fields';

const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 25;

export function base64Length(megabytes: number): number {
  return Math.ceil((megabytes * 1024 * 1024) / 3) * 4;
}

export const PHOTO_BODY_LIMIT_BYTES = base64Length(MAX_PHOTO_MEGABYTES + 1);

export const photoUpload = z
  .string()
  .max(base64Length(MAX_PHOTO_MEGABYTES), `Use a photo of at most ${MAX_PHOTO_MEGABYTES} MB.`)
  .meta({ description: 'A JPEG, PNG or WebP image, in base64' });

export const photo = z.object({ url: z.string(), thumbnailUrl: z.string() });

export const lookbookItem = z.object({ id, photo, caption: z.string() });

export type LookbookItem = z.infer<typeof lookbookItem>;
export type Photo = z.infer<typeof photo>;

import { fields, found, Refusal } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { only } from '../../db/rows';
import { photos } from '../../db/tables/photos';
import type { Context } from '../../platform/context';
import type { Pages } from '../../platform/pages';
import { unsign } from '../../platform/signing';

const params = z.object({ ref: z.string(), size: z.enum(['full', 'thumbnail']) });

function verifyPhotoToken(ctx: Context, token: string): string {
  const [id = '', expiresAt] = found(unsign(ctx.settings, 'photo', token)).split('~');
  if (ctx.now() >= Number(expiresAt)) throw new Refusal('link_expired');
  return id;
}

export const photoPages: Pages = (app, ctx) => {
  app.get(
    '/photos/:ref/:size',
    { schema: { params } },
    async ({ params: { ref, size } }, reply) => {
      const isPrivate = !fields.id.safeParse(ref).success;
      const isThis = and(
        eq(photos.id, isPrivate ? verifyPhotoToken(ctx, ref) : ref),
        eq(photos.isPrivate, isPrivate),
      );
      const { bytes } = await ctx.db
        .select({ bytes: photos[size] })
        .from(photos)
        .where(isThis)
        .then(only);
      const caching = isPrivate ? 'private, max-age=3600' : 'public, max-age=31536000, immutable';
      return reply.type('image/webp').header('cache-control', caching).send(bytes);
    },
  );
};

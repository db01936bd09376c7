import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { only } from '../../db/rows';
import { photos } from '../../db/tables/photos';
import type { Pages } from '../../platform/pages';

const params = z.object({ id: z.uuid(), size: z.enum(['full', 'thumbnail']) });

export const photoPages: Pages = (app, ctx) => {
  app.get('/photos/:id/:size', { schema: { params } }, async ({ params: { id, size } }, reply) => {
    const { bytes } = await ctx.db
      .select({ bytes: photos[size] })
      .from(photos)
      .where(eq(photos.id, id))
      .then(only);
    return reply
      .type('image/webp')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(bytes);
  });
};

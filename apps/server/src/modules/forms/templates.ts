import { MAX_FORMS, needsPaperwork, Refusal, starterForm } from '@fullchair/domain';
import type { Output, Request, Trade } from '@fullchair/domain';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { only } from '../../db/rows';
import { services } from '../../db/tables/businesses';
import { formResponses, formTemplates } from '../../db/tables/forms';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { withBusinessLock } from '../businesses/lock';

export function listForms(ctx: ProContext): Promise<Output<'listForms'>> {
  return ctx.db
    .select()
    .from(formTemplates)
    .where(eq(formTemplates.businessId, ctx.business.id))
    .orderBy(desc(formTemplates.isStandard), formTemplates.name);
}

/** The standard consent takes the business's own id, so there can never be two. */
export async function addStandardForms(
  tx: Context,
  { id, trade }: { id: string; trade: Trade },
): Promise<void> {
  if (!needsPaperwork(trade)) return;
  await tx.db
    .insert(formTemplates)
    .values({ ...starterForm(trade, 'consent'), id, businessId: id, isStandard: true })
    .onConflictDoNothing();
}

export function saveForm(ctx: ProContext, { id, ...content }: Request<'saveForm'>): Promise<void> {
  const isOwn = eq(formTemplates.businessId, ctx.business.id);
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    const { version } = await tx.db
      .insert(formTemplates)
      .values({ ...content, id, businessId: business.id })
      .onConflictDoUpdate({
        target: formTemplates.id,
        set: { ...content, version: sql`${formTemplates.version} + 1` },
        setWhere: and(isOwn, eq(formTemplates.kind, content.kind)),
      })
      .returning()
      .then(only);
    if ((await tx.db.$count(formTemplates, isOwn)) > MAX_FORMS)
      throw new Refusal('conflict', `You can have up to ${MAX_FORMS} forms.`);
    await tx.db
      .update(formResponses)
      .set({ ...content, version })
      .where(and(eq(formResponses.templateId, id), isNull(formResponses.answers)));
  });
}

export function removeForm(ctx: ProContext, { id }: Request<'removeForm'>): Promise<void> {
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    const removed = await tx.db
      .delete(formTemplates)
      .where(and(eq(formTemplates.id, id), eq(formTemplates.businessId, business.id)))
      .returning()
      .then(only);
    if (removed.isStandard)
      throw new Refusal(
        'conflict',
        'Every tattoo needs consent, so this form can be edited but not removed.',
      );
    await tx.db
      .update(services)
      .set({
        formTemplateId: sql`nullif(${services.formTemplateId}, ${id})`,
        consentTemplateId: sql`nullif(${services.consentTemplateId}, ${id})`,
      })
      .where(eq(services.businessId, business.id));
  });
}

import { isDeepStrictEqual } from 'node:util';
import { answerProblems, needsPaperwork, Refusal, zonedTime } from '@fullchair/domain';
import type { Answers, FilledForm, FormResponse, FormTemplate } from '@fullchair/domain';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import { formResponses, formTemplates } from '../../db/tables/forms';
import type { ResponseRow, TemplateRow } from '../../db/tables/forms';
import type { Context } from '../../platform/context';

export async function listServiceTemplates(
  ctx: Context,
  business: BusinessRow,
  service: ServiceRow,
): Promise<TemplateRow[]> {
  const standardId = needsPaperwork(business.trade) ? business.id : null;
  const ids = [service.formTemplateId, service.consentTemplateId ?? standardId].filter(
    (id) => id !== null,
  );
  return ids.length > 0
    ? ctx.db.select().from(formTemplates).where(inArray(formTemplates.id, ids))
    : [];
}

/** Gives a booking its own copy of each form that its service asks for. */
export async function attachForms(
  tx: Context,
  bookingId: string,
  templates: TemplateRow[],
): Promise<ResponseRow[]> {
  if (templates.length === 0) return [];
  return tx.db
    .insert(formResponses)
    .values(templates.map(({ id, ...content }) => ({ ...content, bookingId, templateId: id })))
    .returning();
}

const selectResponses = defineQuery((db) =>
  db
    .select()
    .from(formResponses)
    .where(eq(formResponses.bookingId, sql.placeholder('bookingId')))
    .orderBy(desc(formResponses.kind)),
);

export function listResponses(ctx: Context, bookingId: string): Promise<ResponseRow[]> {
  return selectResponses(ctx.db).execute({ bookingId });
}

/** The answers to these very questions, or a refusal that names each one that is wrong. */
function validateAnswers(form: FormTemplate, filled: FilledForm | undefined): Answers {
  if (filled?.version !== form.version)
    throw new Refusal('offer_changed', 'The questions just changed. Please check them again.');
  const problems = answerProblems(form.fields, filled.answers);
  if (Object.keys(problems).length > 0)
    throw new Refusal('invalid_input', 'Some questions need an answer.', problems);
  return Object.fromEntries(form.fields.map(({ id }) => [id, filled.answers[id] ?? '']));
}

/** A consent is signed once. An intake can be corrected. */
export async function recordAnswers(
  tx: Context,
  response: ResponseRow,
  filled: FilledForm | undefined,
  name: string,
): Promise<void> {
  const answers = validateAnswers(response, filled);
  if (isDeepStrictEqual(answers, response.answers)) return;
  const isConsent = response.kind === 'consent';
  if (isConsent && response.answers)
    throw new Refusal('conflict', 'This form has already been signed.');
  await tx.db
    .update(formResponses)
    .set({ answers, signedAt: tx.now(), signerName: isConsent ? name : null })
    .where(eq(formResponses.id, response.id));
}

export function toFormResponse(response: ResponseRow, timezone: string): FormResponse {
  return {
    ...response,
    answeredAt: response.signedAt === null ? null : zonedTime(response.signedAt, timezone),
  };
}

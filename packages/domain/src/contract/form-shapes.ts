import { z } from 'zod';
import { FIELD_TYPES, FORM_KINDS, MAX_SIGNATURE_LENGTH } from '../forms/answers';
import { id, line, paragraph, zoned } from './fields';

export const MAX_FORM_FIELDS = 40;
const MAX_CHOICES = 12;

const fieldId = z.string().regex(/^q[\w-]{1,40}$/);

export const formField = z
  .object({
    id: fieldId,
    label: line(200).min(1, 'Write the question.'),
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    options: z
      .array(line(80).min(1, 'Fill in each answer.'))
      .max(MAX_CHOICES, `Give at most ${MAX_CHOICES} answers.`),
  })
  .refine(
    ({ type, options }) =>
      type !== 'choice' || (options.length >= 2 && new Set(options).size === options.length),
    {
      path: ['options'],
      error: 'Give at least two answers, all different.',
    },
  );

export const formContent = z.object({
  kind: z.enum(FORM_KINDS),
  name: line(60).min(1, 'Name the form.'),
  intro: paragraph(4000),
  fields: z.array(formField).min(1, 'Add a question.').max(MAX_FORM_FIELDS),
});

export const formTemplate = formContent.extend({ id, version: z.number() });

export const filledForm = z.object({
  /** The version of the questions that was on screen. */
  version: z.int(),
  answers: z.record(fieldId, paragraph(MAX_SIGNATURE_LENGTH)),
});

/** A booking's copy of a form, with the questions as they were asked. */
export const formResponse = formTemplate.extend({
  answeredAt: zoned.nullable(),
  /** Null until it is answered, and always on a booking's link, which others may hold. */
  answers: z.record(z.string(), z.string()).nullable(),
});

export type FormContent = z.infer<typeof formContent>;
export type FormTemplate = z.infer<typeof formTemplate>;
export type FilledForm = z.infer<typeof filledForm>;
export type FormResponse = z.infer<typeof formResponse>;

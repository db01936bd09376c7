import { z } from 'zod';
import { byId, done, id } from './fields';
import { filledForm, formContent, formResponse, formTemplate } from './form-shapes';
import type { Route } from './route';
import { byRef } from './visits';

export const MAX_FORMS = 30;

export const formInput = formContent.superRefine(({ kind, fields }, context) => {
  const refuse = (message: string): void =>
    context.addIssue({ code: 'custom', path: ['fields'], message });
  if (new Set(fields.map((field) => field.id)).size < fields.length)
    refuse('Each question needs its own id.');
  if (
    kind === 'consent' &&
    !fields.some(({ type, required }) => type === 'signature' && required)
  ) {
    refuse('A consent form needs a required signature.');
  }
});

export const formRoutes = {
  listForms: {
    method: 'GET',
    path: '/business/forms',
    summary: 'Intake and consent templates',
    access: 'pro',
    topics: ['business'],
    output: z.array(formTemplate.extend({ isStandard: z.boolean() })),
  },
  saveForm: {
    method: 'PUT',
    path: '/business/forms/:id',
    summary: 'Add or change a template. Answered copies keep their questions',
    access: 'pro',
    topics: ['business', 'bookings'],
    params: byId,
    input: formInput,
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  removeForm: {
    method: 'DELETE',
    path: '/business/forms/:id',
    summary: "Remove a template. A tattoo business's standard consent can't be removed",
    access: 'pro',
    topics: ['business', 'bookings'],
    params: byId,
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  answerVisitForm: {
    method: 'PUT',
    path: '/bookings/:ref/forms/:formId',
    summary: "Answer one of a booking's forms",
    access: 'public',
    topics: ['bookings'],
    params: byRef.extend({ formId: id }),
    input: filledForm,
    output: done,
    refusals: ['not_found', 'link_expired', 'offer_changed', 'conflict'],
  },
  answerAppointmentForm: {
    method: 'PUT',
    path: '/business/bookings/:id/forms/:formId',
    summary: "Answer a form on the pro's phone",
    access: 'pro',
    topics: ['bookings'],
    params: byId.extend({ formId: id }),
    input: filledForm,
    output: done,
    refusals: ['not_found', 'offer_changed', 'conflict'],
  },
  setIdChecked: {
    method: 'PUT',
    path: '/business/bookings/:id/id-check',
    summary: "Record that the client's ID was seen. Only the tick and its time are kept",
    access: 'pro',
    topics: ['bookings'],
    params: byId,
    input: z.object({ idChecked: z.boolean() }),
    output: done,
    refusals: ['not_found', 'action_closed'],
  },
  listClientForms: {
    method: 'GET',
    path: '/business/clients/:id/forms',
    summary: "A client's answered forms, latest first",
    access: 'pro',
    topics: ['bookings'],
    params: byId,
    output: z.array(formResponse),
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;

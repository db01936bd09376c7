export const FORM_KINDS = ['intake', 'consent'] as const;
export const FIELD_TYPES = ['text', 'yes_no', 'choice', 'signature'] as const;
const YES_NO = ['Yes', 'No'];

/** A signature is SVG path data in a box of this size. */
export const SIGNATURE_BOX = { width: 600, height: 240 };
export const MAX_SIGNATURE_LENGTH = 30_000;
export const MAX_ANSWER_LENGTH = 2000;

export type FormKind = (typeof FORM_KINDS)[number];
export type FieldType = (typeof FIELD_TYPES)[number];

export interface FormField {
  id: string;
  label: string;
  type: FieldType;
  required: boolean;
  /** For a choice. */
  options: string[];
}

/** By field id. */
export type Answers = Record<string, string>;

export function optionsOf(field: FormField): string[] {
  return field.type === 'yes_no' ? YES_NO : field.options;
}

/** Someone who can't draw signs by typing their name. */
export const TYPED_SIGNATURE = 'typed:';

export function typedSignature(answer: string): string | null {
  return answer.startsWith(TYPED_SIGNATURE) ? answer.slice(TYPED_SIGNATURE.length, 100) : null;
}

const MIN_SIGNATURE_WIDTH = 40;

/** A tap or a smudge is no signature. */
function isDrawnSignature(path: string): boolean {
  if (!/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})*$/.test(path) || !path.includes('L')) return false;
  const xs = [...path.matchAll(/[ML](\d+)/g)].map(([, x]) => Number(x));
  return Math.max(...xs) - Math.min(...xs) >= MIN_SIGNATURE_WIDTH;
}

function answerProblem(field: FormField, answer: string): string | null {
  const typedName = field.type === 'signature' ? typedSignature(answer) : null;
  if ((typedName ?? answer).trim() === '') {
    if (!field.required) return null;
    return field.type === 'signature' ? 'Please sign here.' : 'Please answer this.';
  }
  if (field.type === 'text')
    return answer.length > MAX_ANSWER_LENGTH ? 'Use at most 2,000 characters.' : null;
  if (field.type !== 'signature')
    return optionsOf(field).includes(answer) ? null : 'Pick one of the answers.';
  if (typedName) return null;
  return isDrawnSignature(answer) ? null : 'Please sign again.';
}

/** What is wrong with each answer, by field id. Empty when the form is complete. */
export function answerProblems(
  fields: readonly FormField[],
  answers: Answers,
): Record<string, string> {
  return Object.fromEntries(
    fields.flatMap((field) => {
      const problem = answerProblem(field, answers[field.id] ?? '');
      return problem ? [[field.id, problem]] : [];
    }),
  );
}

import { expect, test } from 'vitest';
import { answerProblems } from './answers';

function getSignatureProblem(answer: string, { required }: { required: boolean }) {
  return answerProblems(
    [{ id: 'q1', label: 'Signature', type: 'signature', required, options: [] }],
    { q1: answer },
  ).q1;
}

const BLANK_SIGNATURES = ['', 'typed:', 'typed:   '];

test.each(BLANK_SIGNATURES)('a required signature of "%s" is unanswered', (answer) => {
  expect(getSignatureProblem(answer, { required: true })).toBe('Please sign here.');
});

test.each(BLANK_SIGNATURES)('an optional signature of "%s" is accepted', (answer) => {
  expect(getSignatureProblem(answer, { required: false })).toBeUndefined();
});

test.each(['typed:Rina Kato', 'M10 10L90 40'])('"%s" is a valid signature', (answer) => {
  expect(getSignatureProblem(answer, { required: true })).toBeUndefined();
});

test('a drawn signature with no line is invalid', () => {
  expect(getSignatureProblem('M10 10', { required: true })).toBe('Please sign again.');
});

test('a dot is not a signature', () => {
  expect(getSignatureProblem('M10 10L11 10', { required: true })).toBe('Please sign again.');
});

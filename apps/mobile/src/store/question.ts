import { t } from 'i18next';
import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  yes: string;
  isDestructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(isYes: boolean): void;
}

interface QuestionState {
  question: OpenQuestion | null;
  /** Open sheets, topmost last. */
  sheets: string[];
}

export const useQuestion = create<QuestionState>(() => ({ question: null, sheets: [] }));

export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      useQuestion.setState({ question: null });
      resolve(isYes);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    yes: t('common.discard'),
    isDestructive: true,
  });
}

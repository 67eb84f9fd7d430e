import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { profileAnswersSchema, type ProfileAnswers } from '../../domain/profile/profile';

import { QUESTION_IDS, type QuestionId } from './profileFormSchema';
import { useProfileForm, type ProfileForm } from './useProfileForm';

interface Onboarding {
  form: ProfileForm;
  questionId: QuestionId;
  /** Defined after the last question, while the targets are shown. */
  completeAnswers: ProfileAnswers | undefined;
  submitQuestion: () => Promise<void>;
}

/** Steps through the questions. The header's and the system's back actions return one step. */
export function useOnboarding(): Onboarding {
  const [questionId, setQuestionId] = useState<QuestionId>(QUESTION_IDS[0]);
  const [answers, setAnswers] = useState<Partial<ProfileAnswers>>({});
  const [isComplete, setIsComplete] = useState(false);
  const form = useProfileForm(questionId);
  const previousQuestionId = QUESTION_IDS[QUESTION_IDS.indexOf(questionId) - 1];
  const nextQuestionId = QUESTION_IDS[QUESTION_IDS.indexOf(questionId) + 1];

  function showQuestion(id: QuestionId): void {
    Keyboard.dismiss();
    // Clears the submitted state, so that errors appear only after this question is submitted.
    form.reset(form.getValues());
    setQuestionId(id);
  }

  usePreventRemove(previousQuestionId !== undefined, () => {
    if (isComplete) {
      setIsComplete(false);
    } else if (previousQuestionId) {
      showQuestion(previousQuestionId);
    }
  });

  const submitQuestion = form.handleSubmit(questionAnswers => {
    setAnswers({ ...answers, ...questionAnswers });
    if (nextQuestionId) {
      showQuestion(nextQuestionId);
    } else {
      setIsComplete(true);
    }
  });

  const completeAnswers = isComplete ? profileAnswersSchema.parse(answers) : undefined;
  return { form, questionId, completeAnswers, submitQuestion };
}

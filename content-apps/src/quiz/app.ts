import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { list, requiredText, themeField, wholeNumber } from '../kit/fields';

const question = z.strictObject({
  question: requiredText('Question', 200),
  answer: requiredText('Right answer', 80),
  wrong_answers: list('Wrong answers', requiredText('Wrong answer', 80), 0, 3, {
    add: 'Add a wrong answer',
    description: 'Leave empty for an open question.',
  }).default([]),
});

const schema = z.strictObject({
  questions: list('Questions', question, 1, 100, { add: 'Add a question' }),
  think_seconds: wholeNumber('Seconds to think', 3, 120).default(10),
  answer_seconds: wholeNumber('Seconds for the answer', 2, 60).default(5),
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'quiz',
  name: 'Quiz',
  description: 'A question, time to think, then the answer.',
  category: 'messages',
  icon: 'head-question-outline',
  needs_address: false,
  schema,
  sample_config: {
    questions: [
      {
        question: 'Which planet has the shortest day?',
        answer: 'Jupiter',
        wrong_answers: ['Mercury', 'Mars', 'Venus'],
      },
      { question: 'How many hearts does an octopus have?', answer: 'Three' },
    ],
  },
} satisfies AppDefinition<typeof schema>;

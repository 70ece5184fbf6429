import { countCharacters, LIMITS } from '@temavia/contract';

export const isTooLong = (question: string) =>
  countCharacters(question) > LIMITS.questionCharacters;

import { expect, test } from 'vitest';
import { photoTask } from './photo';
import { reportTask } from './report';
import { stopsTask } from './stops';
import { syllabusTask } from './syllabus';
import { translationTask } from './translation';

test.each([syllabusTask, stopsTask, photoTask, reportTask])(
  '%o addresses a German learner as the app does',
  task => {
    const { instructions } = task({
      nativeLang: 'de',
      profile: 'student',
      daysToPlan: [],
      stopsToWrite: [],
      highlightDays: [1],
    });
    expect(instructions).toContain('address the learner as "du"');
  },
);

test('a translation is for a stranger, and stays polite', () => {
  const { instructions } = translationTask({
    source: 'en',
    target: 'de',
    text: 'Can you help me?',
  });
  expect(instructions).toContain('"Sie"');
  expect(instructions).not.toContain('"du"');
});

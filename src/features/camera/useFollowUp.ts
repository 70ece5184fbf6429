import { useState } from 'react';
import { Keyboard } from 'react-native';
import { askFollowUp, followUpJobKey } from '../../actions/photoQuestions';
import type { PhotoQuestion } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import { useJob, useRuntime } from '../../hooks/useRuntime';
import { isTooLong } from './questionLength';

export type FollowUp = ReturnType<typeof useFollowUp>;

/** The next question about a photo. Its text stays until it has been answered. */
export function useFollowUp(earlier: PhotoQuestion) {
  const { jobs } = useRuntime();
  const jobKey = followUpJobKey(earlier.imagePath);
  const [text, setText] = useState('');
  const canSend = text.trim() !== '' && !isTooLong(text);

  const send = useAction(async app => {
    if (!canSend) return;
    Keyboard.dismiss();
    const { ok } = await askFollowUp(app, earlier, text);
    if (ok) setText('');
  });

  function type(typed: string) {
    setText(typed);
    jobs.dismissFailure(jobKey);
  }

  return { ...useJob(jobKey), text, canSend, type, send };
}

import { createStore } from 'zustand/vanilla';
import { captureTimes, nowInstant } from '../domain/dates';
import type { Reflection } from '../domain/entities';
import { failureReason, type FailureReason } from '../domain/failure';
import { newId } from '../domain/ids';
import { splitAtLimit } from '../domain/reflectionText';
import { reflectionSave, type ReflectionSlot } from '../storage/reflections';
import { journeyTable } from '../storage/tables';
import type { Runtime } from './runtime';

/** A save follows each pause, and unbroken typing waits no longer than `longest`. */
export const AUTOSAVE_MS = { pause: 500, longest: 3000 };

export interface DraftState {
  text: string;
  /** The text as of the last commit. */
  savedText: string;
  /** Why `text` is not saved, until a later save succeeds. */
  failure: FailureReason | null;
}

const UNFILED = { journeyId: null, dayId: null, stopId: null };

/** One entry while it is being written. However often it saves, it keeps to one row. */
export function openReflectionDraft(
  { db }: Runtime,
  { subject, stored }: ReflectionSlot,
) {
  const firstText = stored ? stored.body + stored.excess : '';
  const state = createStore<DraftState>(() => ({
    text: firstText,
    savedText: firstText,
    failure: null,
  }));
  let row: Omit<Reflection, 'body' | 'excess' | 'updatedAt'> | null = stored;
  let lastSave = Promise.resolve(true);
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof pause;

  async function newRow() {
    // A refused route takes its untouched journey along, even from under an open editor.
    const journey =
      subject.journeyId && (await journeyTable.find(db, subject.journeyId));
    const filing = journey ? subject : { ...subject, ...UNFILED };
    return { ...filing, id: newId(), ...captureTimes() };
  }

  async function save(): Promise<boolean> {
    const { text, savedText } = state.getState();
    try {
      if (text !== savedText) {
        row ??= await newRow();
        const updatedAt = nowInstant();
        await db.write(
          reflectionSave({ ...row, ...splitAtLimit(text), updatedAt }),
        );
      }
      state.setState({ savedText: text, failure: null });
      return true;
    } catch (error) {
      state.setState({ failure: failureReason(error) });
      return false;
    }
  }

  function saveInTurn(): Promise<boolean> {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    lastSave = lastSave.then(save);
    return lastSave;
  }

  return {
    state,

    type(text: string) {
      state.setState({ text });
      clearTimeout(pause);
      pause = setTimeout(saveInTurn, AUTOSAVE_MS.pause);
      deadline ??= setTimeout(saveInTurn, AUTOSAVE_MS.longest);
    },

    /** Saves now, also what is typed meanwhile. False if that failed. */
    async flush(): Promise<boolean> {
      while (await saveInTurn()) {
        const { text, savedText } = state.getState();
        if (text === savedText) return true;
      }
      return false;
    },

    /** Gives up what could not be saved. */
    discard() {
      state.setState(({ savedText }) => ({ text: savedText, failure: null }));
    },
  };
}

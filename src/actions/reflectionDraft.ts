import { createStore } from 'zustand/vanilla';
import { captureTimes, nowInstant } from '../domain/dates';
import type { Reflection } from '../domain/entities';
import { failureReason, type FailureReason } from '../domain/failure';
import { newId } from '../domain/ids';
import { splitAtLimit } from '../domain/reflectionText';
import { createTurns } from '../domain/turns';
import { withCurrentFiling } from '../storage/filing';
import { reflectionSave, type ReflectionSlot } from '../storage/reflections';
import { reflectionTable } from '../storage/tables';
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
  const inTurn = createTurns();
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof pause;

  // Only the text is the editor's. The entry may be moved, or lose its place, while it is open.
  function store(text: string) {
    const known = (row ??= { ...subject, id: newId(), ...captureTimes() });
    return db.withWriteLock(async write => {
      const current =
        (await reflectionTable.find(db, known.id)) ??
        (await withCurrentFiling(db, known));
      const updatedAt = nowInstant();
      await write(
        reflectionSave({ ...current, ...splitAtLimit(text), updatedAt }),
      );
    });
  }

  async function save(): Promise<boolean> {
    const { text, savedText } = state.getState();
    try {
      if (text !== savedText) await store(text);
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
    return inTurn(save);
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

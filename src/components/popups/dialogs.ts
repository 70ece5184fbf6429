import { create } from 'zustand';
import type { OptionLook } from './OptionRow';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

/** `answer` gets the index of what was picked, or null when dismissed. Confirming is 0. */
export type Dialog = { answer(index: number | null): void; onGone?(): void } & (
  | ({ kind: 'confirm' } & Confirmation)
  | {
      kind: 'options';
      title: string;
      options: OptionLook[];
      selectedIndex?: number;
    }
);

export const useDialogLine = create<{ id: number; dialog: Dialog }[]>(() => []);

let lastId = 0;

function enqueue(dialog: Dialog): void {
  useDialogLine.setState(line => [...line, { id: ++lastId, dialog }], true);
}

export function confirm(confirmation: Confirmation): Promise<boolean> {
  return new Promise(resolve =>
    enqueue({
      kind: 'confirm',
      ...confirmation,
      answer: index => resolve(index === 0),
    }),
  );
}

/** Resolves with the value that was picked, or undefined when dismissed. */
export function choose<Value>(picker: {
  title: string;
  options: (OptionLook & { value: Value })[];
  selected?: Value;
}): Promise<Value | undefined> {
  const { title, options, selected } = picker;
  return new Promise(resolve =>
    enqueue({
      kind: 'options',
      title,
      options,
      selectedIndex: options.findIndex(option => option.value === selected),
      answer: index =>
        resolve(index === null ? undefined : options[index]?.value),
    }),
  );
}

export interface MenuItem extends OptionLook {
  run(): unknown;
}

/** Runs the picked item once the menu has left the screen, and waits for it. */
export async function showMenu(
  title: string,
  items: MenuItem[],
): Promise<void> {
  let picked: MenuItem | undefined;
  await new Promise<void>(onGone =>
    enqueue({
      kind: 'options',
      title,
      options: items,
      answer: index => (picked = index === null ? undefined : items[index]),
      onGone,
    }),
  );
  await picked?.run();
}

// Questions, callable from anywhere. `FeedbackHost` shows them one at a time.
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { create } from 'zustand';

export type Confirmation = {
  title: string;
  message?: string;
  /** Listed under the message. */
  lines?: string[];
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  destructive?: boolean;
};

export type NamePrompt = {
  title: string;
  label?: string;
  initial?: string;
  inputMode?: 'url' | 'numeric';
  confirmLabel?: string;
  /** Defaults to the usual name of 1 to 80 characters. */
  schema?: z.ZodType<string, string>;
  /** While this throws, the prompt stays open with the message and what was typed. */
  onSubmit: (name: string) => unknown;
};

export type Action = {
  label: string;
  icon?: string;
  hint?: string;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** A rejection is shown as a toast. */
  onPress: () => unknown;
};

type Question =
  | ({ kind: 'confirm' } & Confirmation)
  | ({ kind: 'name' } & NamePrompt)
  | { kind: 'actions'; title: string; actions: Action[] };

export type OpenDialog = Question & { id: number; close: (accepted: boolean) => void };

export const useDialogs = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

let lastId = 0;

function ask(question: Question): Promise<boolean> {
  // On a phone a question is drawn within the view, where an open keyboard would cover it.
  if (Keyboard.isVisible()) Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (accepted: boolean): void => {
      useDialogs.setState(({ queue }) => ({ queue: queue.filter((open) => open.id !== id) }));
      resolve(accepted);
    };
    useDialogs.setState(({ queue }) => ({ queue: [...queue, { ...question, id, close }] }));
  });
}

export function confirm(confirmation: Confirmation): Promise<boolean> {
  return ask({ kind: 'confirm', ...confirmation });
}

/** Resolves to whether a name was submitted. */
export function promptName(prompt: NamePrompt): Promise<boolean> {
  return ask({ kind: 'name', ...prompt });
}

/** A sheet of choices. Entries that are `false` are left out. */
export function showActions(title: string, actions: (Action | false)[]): void {
  void ask({ kind: 'actions', title, actions: actions.filter((action) => action !== false) });
}

export function dismissDialogs(): void {
  for (const dialog of useDialogs.getState().queue) dialog.close(false);
}

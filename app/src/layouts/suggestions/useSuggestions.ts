// Asking for drafts. The request runs beside the editing and never holds it up.
import { layoutRoutes, SUGGESTION_TIMEOUT_MS, type Suggestions } from '@signage/core/layouts/api';
import type { Canvas } from '@signage/core/layouts/zones';
import { useEffect, useState } from 'react';
import { call } from '../../services/api/client';

type Request = Canvas & { prompt: string };
type Outcome = { of: Request; answer?: Suggestions };

export type Suggester = {
  isOpen: boolean;
  prompt: string;
  state: 'idle' | 'waiting' | 'failed' | 'ready';
  answer: Suggestions | undefined;
  open: () => void;
  close: () => void;
  setPrompt: (prompt: string) => void;
  ask: (canvas: Canvas) => void;
  retry: () => void;
  cancel: () => void;
};

export function useSuggestions(): Suggester {
  const [isOpen, setOpen] = useState(false);
  const [prompt, setPrompt] = useState('');
  const [request, setRequest] = useState<Request>();
  const [lastOutcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    if (!request) return;
    const pending = new AbortController();
    const stop = (): void => {
      clearTimeout(deadline);
      pending.abort();
    };
    const settle = (answer?: Suggestions): void => {
      if (!pending.signal.aborted) setOutcome({ of: request, answer });
      stop();
    };
    // One deadline for all of it: a request's own would start again after renewing the token.
    const deadline = setTimeout(() => settle(), SUGGESTION_TIMEOUT_MS);
    call(layoutRoutes.suggest, { body: request }, { signal: pending.signal, timeoutMs: 0 }).then(
      settle,
      () => settle(),
    );
    return stop;
  }, [request]);

  const outcome = lastOutcome?.of === request ? lastOutcome : undefined;
  const cancel = (): void => setRequest(undefined);
  return {
    isOpen,
    prompt,
    state: !request ? 'idle' : !outcome ? 'waiting' : outcome.answer ? 'ready' : 'failed',
    answer: outcome?.answer,
    open: () => setOpen(true),
    close: () => {
      setOpen(false);
      if (!outcome?.answer) cancel();
    },
    setPrompt,
    ask: ({ width, height }) => setRequest({ prompt, width, height }),
    retry: () => setRequest(request && { ...request }),
    cancel,
  };
}

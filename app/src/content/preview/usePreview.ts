// Asks the server to compile what is previewed. Previews are large and their file addresses expire,
// so they stay out of the offline cache.
import type { AppDraft } from '@signage/core/apps/api';
import { contentRoutes, type PreviewSource } from '@signage/core/content/api';
import type { Preview } from '@signage/core/content/preview';
import { useEffect, useState } from 'react';
import { messageOf } from '../../services/api/ApiError';
import { call } from '../../services/api/client';
import { useDebounced } from '../../services/useDebounced';

export type Previewable = PreviewSource | { app: AppDraft };

type Answer = { preview?: Preview; error?: string; to?: string };
type PreviewState = Omit<Answer, 'to'> & { loading: boolean; retry: () => void };

function compile(source: Previewable, signal: AbortSignal): Promise<Preview> {
  return 'app' in source
    ? call(contentRoutes.previewApp, { body: source.app }, { signal })
    : call(contentRoutes.preview, { body: source }, { signal });
}

/** The last preview stays while the next one loads, or while `source` is null. */
export function usePreview(source: Previewable | null, enabled: boolean): PreviewState {
  const wanted = useDebounced(source && JSON.stringify(source), 400);
  const [answer, setAnswer] = useState<Answer>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!wanted || !enabled) return;
    const request = new AbortController();
    const settle = (next: Answer) => request.signal.aborted || setAnswer({ ...next, to: wanted });
    compile(JSON.parse(wanted), request.signal).then(
      (preview) => settle({ preview }),
      (error: unknown) => settle({ error: messageOf(error) }),
    );
    return () => request.abort();
  }, [wanted, enabled, attempt]);

  const retry = (): void => {
    setAnswer({});
    setAttempt(attempt + 1);
  };
  return { ...answer, loading: enabled && wanted !== null && answer.to !== wanted, retry };
}

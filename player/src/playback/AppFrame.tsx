// A content app: its view is loaded on demand and drawn again each second.
import { type AnyAppView, loadView } from '@signage/content-apps/views';
import type { AppContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useLayoutEffect, useMemo, useState } from 'preact/hooks';
import { useLatest, useNow } from './hooks';
import type { ViewOf } from './host';

export function AppFrame(props: ViewOf<AppContent>): JSX.Element {
  const { host, content, active, width, height } = props;
  const latest = useLatest(props);
  const [View, setView] = useState<AnyAppView | null>(null);
  const now = useNow(host);
  const shownAt = useMemo(() => (active ? host.now() : null), [active, host]);

  useLayoutEffect(() => {
    loadView(content.app_key).then(
      (view) => setView(() => view),
      () => latest.current.onFail('could not be loaded'),
    );
  }, [content.app_key, latest]);

  useLayoutEffect(() => {
    if (View) latest.current.onReady();
  }, [View, latest]);

  const { data = null, fetched_at = null } = host.appData(content.id) ?? {};
  return (
    <div class="cover app-frame" data-app={content.app_key}>
      {View && (
        <View
          config={content.config}
          data={data}
          fetchedAt={fetched_at === null ? null : Date.parse(fetched_at)}
          now={now}
          shownAt={Math.min(shownAt ?? now, now)}
          timeZone={host.timeZone()}
          online={host.online()}
          width={width}
          height={height}
        />
      )}
    </div>
  );
}

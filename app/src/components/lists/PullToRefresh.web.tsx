// React Native Web's RefreshControl does nothing, so this follows the finger itself.
import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { pullRefresh, type PullProps } from './pullRefresh';

const TRIGGER = 48;

export function PullToRefresh({ query, children }: PullProps): ReactElement {
  const { colors } = useTheme();
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const start = ({ currentTarget, target, touches }: TouchEvent): void => {
    const scroller = currentTarget.lastElementChild;
    // React also passes on touches from sheets, which lie outside the list.
    const atTop = scroller?.scrollTop === 0 && scroller.contains(target as Node);
    startY.current = atTop ? touches[0]?.clientY : undefined;
  };
  const pullOf = ({ changedTouches: { 0: finger } }: TouchEvent): number =>
    startY.current === undefined || !finger
      ? 0
      : Math.max(0, Math.min((finger.clientY - startY.current) / 2, TRIGGER));
  const end = (event: TouchEvent): void => {
    // Not `pulled`: a quick pull can end before its last move has been drawn.
    if (pullOf(event) === TRIGGER) void pullRefresh(query, setRefreshing);
    setPulled(0);
  };

  const height = refreshing ? TRIGGER : pulled;
  return (
    <div
      onTouchStart={start}
      onTouchMove={(event) => setPulled(pullOf(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
      style={FRAME}>
      <View aria-hidden style={[styles.gap, { height, opacity: height / TRIGGER }]}>
        {height > 0 && <ActivityIndicator color={colors.primary} />}
      </View>
      {children}
    </div>
  );
}

const FRAME = { display: 'flex', flexDirection: 'column', flex: '1 1 auto', minHeight: 0 } as const;
const styles = StyleSheet.create({ gap: { justifyContent: 'center', overflow: 'hidden' } });

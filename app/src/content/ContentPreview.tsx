// Content as a screen will show it, drawn by the player's own renderer.
import type { Orientation } from '@signage/core/api/fields';
import type { PreviewRequest } from '@signage/core/content/preview';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../components/IconAction';
import { Notice } from '../components/Notice';
import { useInView } from '../navigation/useInView';
import { useOnline } from '../services/connection';
import { phoneZone } from '../services/format';
import { t } from '../services/i18n';
import { radius, space, TOUCH, useTheme } from '../theme';
import { RendererFrame } from './preview/RendererFrame';
import { usePreview, type Previewable } from './preview/usePreview';

type Props = {
  /** Null keeps the last picture, as while a form is invalid. It need not be memoised. */
  source: Previewable | null;
  /** Without it, a button turns the screen. */
  orientation?: Orientation;
  timeZone?: string;
  /** Starts the screen's clock at this instant. */
  at?: string;
  maxHeight?: number;
  /** Only the picture, once there is one: no stand, spinner or notices. */
  bare?: boolean;
  /** Shown until there is something to draw. */
  placeholder?: string;
  onPlaying?: (slotId: string | null) => void;
};

const EDGE = 1;
// Drawn at a TV's size and scaled down, because apps show less in a small space.
const SCREENS = { landscape: { width: 960, height: 540 }, portrait: { width: 540, height: 960 } };

export function ContentPreview(props: Props): ReactElement {
  const { source, timeZone = phoneZone(), at, maxHeight = 360, onPlaying } = props;
  const { colors, stage } = useTheme();
  const online = useOnline();
  const inView = useInView();
  const { preview, error, loading, retry } = usePreview(source, online && inView);
  const [turned, setTurned] = useState(false);
  const [room, setRoom] = useState(0);

  const screen = SCREENS[props.orientation ?? (turned ? 'portrait' : 'landscape')];
  const scale = Math.min(
    Math.max(0, room - (props.bare ? 0 : 2 * EDGE) - (props.orientation ? 0 : TOUCH)) /
      screen.width,
    maxHeight / screen.height,
  );
  const request = useMemo(
    () =>
      preview &&
      JSON.stringify({ type: 'show', preview, time_zone: timeZone, at } satisfies PreviewRequest),
    [preview, timeZone, at],
  );
  const problem = Object.values(preview?.app_data ?? {}).find((data) => data.error)?.error;

  const measure = ({ nativeEvent }: LayoutChangeEvent): void =>
    setRoom(nativeEvent.layout.width || room);
  const picture = request && inView && (
    <View style={[styles.renderer, screen, { transform: [{ scale }] }]}>
      <RendererFrame
        request={request}
        onEvent={(event) => event.type === 'playing' && onPlaying?.(event.slot_id)}
      />
    </View>
  );
  if (props.bare) return <View onLayout={measure}>{picture}</View>;

  return (
    <View style={styles.preview}>
      <View
        onLayout={measure}
        style={[
          styles.stand,
          { backgroundColor: colors.elevation.level3, borderColor: colors.outlineVariant },
        ]}>
        <View
          style={[
            styles.screen,
            {
              width: Math.floor(screen.width * scale),
              height: Math.floor(screen.height * scale),
              backgroundColor: stage.background,
            },
          ]}>
          {picture || (
            <Text style={[styles.words, { color: stage.text }]}>
              {online ? !loading && props.placeholder : t('apps.preview.offline')}
            </Text>
          )}
          {loading && (
            <ActivityIndicator
              aria-label={t('common.state.loading')}
              color={stage.text}
              style={styles.busy}
            />
          )}
        </View>
        {!props.orientation && (
          <IconAction
            icon="screen-rotation"
            label={t(turned ? 'apps.preview.landscape' : 'apps.preview.portrait')}
            onPress={() => setTurned(!turned)}
          />
        )}
      </View>
      {error && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text={error}
          action={{ label: t('common.action.retry'), onPress: retry }}
        />
      )}
      {problem && <Notice tone="warning" icon="alert-outline" text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  stand: {
    borderWidth: EDGE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  screen: { overflow: 'hidden', justifyContent: 'center' },
  renderer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
  words: { textAlign: 'center', padding: space.lg },
  busy: { position: 'absolute', alignSelf: 'center' },
});

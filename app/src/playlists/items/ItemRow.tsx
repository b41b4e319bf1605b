// One item of a playlist: its place, picture, name, duration and grip.
import type { ContentCard } from '@signage/core/content/api';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { Icon } from '../../components/Icon';
import { RowMark } from '../../components/lists/RowMark';
import { CardThumbnail } from '../../content/CardThumbnail';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';
import { defaultFor, faultOf, secondsOf, type DraftItem } from '../draft/design';
import { writeDuration } from '../draft/duration';
import { describeItem, isLeftOut } from '../words';
import { DurationField } from './DurationField';
import { Grip } from './Grip';

/** Rows have one height, which grows with the text up to this. */
export const MAX_FONT_SCALE = 1.5;

export type RowHandlers = {
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
  onDuration: (id: string, text: string) => void;
  /** With the row whose duration has the focus, if any. */
  onTyping: (id: string | undefined) => void;
  onMove: (id: string, index: number) => void;
};

type Props = {
  item: DraftItem;
  card: ContentCard | undefined;
  index: number;
  height: number;
  deleted: boolean;
  /** Its shape differs from that of a screen that plays it. */
  clashing: boolean;
  editable: boolean;
  /** Undefined unless rows are being selected. */
  checked: boolean | undefined;
  lifted: boolean;
  onDrag: () => void;
  handlers: RowHandlers;
};

export const ItemRow = memo(function ItemRow(props: Props): ReactElement {
  const { item, card, index, height, deleted, editable, checked, lifted, handlers } = props;
  const { colors, tones, fonts } = useTheme();
  const selecting = checked !== undefined;
  const name = card?.name ?? (deleted ? t('playlists.item.deleted') : '…');
  const fault = deleted ? 'deleted' : faultOf(item);
  const note = fault ? t(`playlists.fault.${fault}`) : card && describeItem(item, card);
  const seconds = secondsOf(item, card);
  const quiet = { color: colors.onSurfaceVariant };
  const noteColour = card && isLeftOut(item, card) ? { color: tones.warning.main } : quiet;
  const text = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const raised = {
    backgroundColor: colors.elevation.level3,
    boxShadow: `0 2px 10px ${colors.backdrop}`,
  };

  const content = (
    <>
      {selecting ? (
        <RowMark mark="checkbox" checked={checked} />
      ) : (
        <CappedText {...text} variant="labelMedium" style={[styles.position, quiet]}>
          {index + 1}
        </CappedText>
      )}
      <CardThumbnail card={card} />
      <View style={styles.words}>
        <CappedText
          {...text}
          variant="bodyLarge"
          style={[styles.tight, { color: colors.onSurface }]}>
          {name}
        </CappedText>
        <View style={styles.note}>
          {props.clashing && <Icon name="screen-rotation" size={14} color={tones.warning.main} />}
          <CappedText
            {...text}
            variant="bodySmall"
            style={[styles.tight, fault ? { color: colors.error } : noteColour]}>
            {note}
          </CappedText>
        </View>
      </View>
    </>
  );
  return (
    <View
      testID="playlist-item"
      style={[
        styles.row,
        { height, borderColor: colors.outlineVariant, backgroundColor: colors.background },
        checked && { backgroundColor: colors.secondaryContainer },
        lifted && raised,
      ]}>
      {editable ? (
        <Pressable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={checked}
          aria-label={`${index + 1}. ${name}, ${note ?? ''}`}
          onPress={() => (selecting ? handlers.onToggle : handlers.onOpen)(item.id)}
          onLongPress={() => handlers.onToggle(item.id)}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {editable && !selecting ? (
        <>
          <DurationField
            label={t('playlists.item.durationOf', { name })}
            typed={item.duration}
            seconds={seconds}
            fallback={defaultFor(card)}
            invalid={fault === 'duration'}
            onFocused={(focused) => handlers.onTyping(focused ? item.id : undefined)}
            onChange={(typed) => handlers.onDuration(item.id, typed)}
          />
          <Grip
            label={t('playlists.item.drag', { name })}
            position={index + 1}
            held={lifted}
            onDrag={props.onDrag}
            onStep={(step) => handlers.onMove(item.id, index + step)}
          />
        </>
      ) : (
        <Text {...text} style={[fonts.bodyLarge, styles.length, quiet]}>
          {seconds && writeDuration(seconds)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  pressed: { opacity: 0.6 },
  position: { minWidth: 24, textAlign: 'center', letterSpacing: 0, fontVariant: ['tabular-nums'] },
  words: { flex: 1, paddingLeft: space.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tight: { flexShrink: 1, letterSpacing: 0 },
  length: { paddingRight: space.lg, fontVariant: ['tabular-nums'] },
});

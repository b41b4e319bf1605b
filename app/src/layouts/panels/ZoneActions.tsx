// Stacking, copying and removing the selected zone.
import { MAX_ZONES, type Zone } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { restacked, withAdded, withoutZone } from '../draft/edits';
import type { Draft } from '../draft/useDraft';

type Props = { draft: Draft; zone: Zone };

export function ZoneActions({ draft, zone }: Props): ReactElement {
  const { design } = draft;
  const [index, count] = [design.zones.indexOf(zone), design.zones.length];
  const stackAt = (to: number): void => draft.change(restacked(design, index, to), { select: to });
  return (
    <View style={styles.actions}>
      <IconAction
        icon="arrange-bring-forward"
        label={t('layouts.zone.forward')}
        disabled={index === count - 1}
        onPress={() => stackAt(index + 1)}
      />
      <IconAction
        icon="arrange-send-backward"
        label={t('layouts.zone.backward')}
        disabled={index === 0}
        onPress={() => stackAt(index - 1)}
      />
      <IconAction
        icon="arrow-expand-all"
        label={t('layouts.zone.cover')}
        onPress={() => draft.changeZone({ x: 0, y: 0, w: design.width, h: design.height })}
      />
      <IconAction
        icon="content-copy"
        label={t('layouts.zone.duplicate')}
        disabled={count >= MAX_ZONES}
        onPress={() => draft.change(withAdded(design, zone), { select: count })}
      />
      <IconAction
        icon="trash-can-outline"
        label={t('layouts.zone.remove')}
        onPress={() => draft.change(withoutZone(design, index), { select: null })}
      />
      <Button
        mode="text"
        label={t('common.action.done')}
        onPress={() => draft.select(null)}
        style={styles.done}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  done: { marginLeft: 'auto' },
});

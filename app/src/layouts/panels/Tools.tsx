// The row under the canvas: add a zone of each type, or ask for suggestions.
import { MAX_ZONES, type Zone } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tool } from '../../components/Tool';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { newZone, withAdded, type Filling } from '../draft/edits';
import type { Draft } from '../draft/useDraft';
import { ZONE_ICONS } from '../words';
import { FillingPicker } from './FillingPicker';

type Props = { draft: Draft; onSuggest: () => void };

export function Tools({ draft, onSuggest }: Props): ReactElement {
  const { design } = draft;
  const [picking, setPicking] = useState<'media' | 'app'>();

  const add = (filling: Filling): void =>
    draft.change(withAdded(design, newZone(design, filling)), { select: design.zones.length });
  const start = (type: Zone['type']): void => {
    if (design.zones.length >= MAX_ZONES) toast.info(t('layouts.full', { count: MAX_ZONES }));
    else if (type === 'text') add({ type, text: t('layouts.newText') });
    else setPicking(type);
  };
  const tools = [
    ...(['text', 'media', 'app'] as const).map((type) => ({
      icon: ZONE_ICONS[type],
      label: t(`layouts.add.${type}`),
      onPress: () => start(type),
    })),
    { icon: 'creation', label: t('layouts.suggest.title'), onPress: onSuggest },
  ];

  return (
    <View style={styles.tools}>
      {tools.map((tool) => (
        <Tool key={tool.icon} {...tool} />
      ))}
      {picking && (
        <FillingPicker type={picking} onPick={add} onClose={() => setPicking(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: space.sm } });

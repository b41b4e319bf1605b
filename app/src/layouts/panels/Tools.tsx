// The row under the canvas: add a zone of each type, or ask for suggestions.
import { MAX_ZONES, type Zone } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { radius, space, useTheme } from '../../theme';
import { newZone, withAdded, type Filling } from '../draft/edits';
import type { Draft } from '../draft/useDraft';
import { ZONE_ICONS } from '../words';
import { FillingPicker } from './FillingPicker';

type Props = { draft: Draft; onSuggest: () => void };

export function Tools({ draft, onSuggest }: Props): ReactElement {
  const { colors } = useTheme();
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
      {tools.map(({ icon, label, onPress }) => (
        <TouchableRipple
          key={icon}
          borderless
          role="button"
          onPress={onPress}
          style={[styles.tool, { backgroundColor: colors.secondaryContainer }]}>
          <>
            <Icon name={icon} size={20} color={colors.onSecondaryContainer} />
            <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </>
        </TouchableRipple>
      ))}
      {picking && (
        <FillingPicker type={picking} onPick={add} onClose={() => setPicking(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.sm },
  tool: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  label: { textAlign: 'center', letterSpacing: 0 },
});

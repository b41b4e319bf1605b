// The suggested drafts side by side. A tap puts one on the canvas, as a step that can be undone.
import type { LayoutInput, Suggestions } from '@signage/core/layouts/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { t } from '../../services/i18n';
import { radius, space, useTheme } from '../../theme';
import { LayoutDrawing, scaleToFit } from '../canvas/LayoutDrawing';
import type { Draft } from '../draft/useDraft';

type Props = { answer: Suggestions; draft: Draft };

const RING = 3;
const TALLEST = 130;

export function DraftChoices({ answer: { drafts, cards }, draft }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const room = { width: width / drafts.length - 4 * RING, height: TALLEST };

  // A layout keeps a name of its own, but not one that another draft gave it.
  const { name } = draft.design;
  const named = name && (draft.version || drafts.every((each) => each.name !== name));
  const choose = (chosen: LayoutInput): void =>
    draft.change(named ? { ...chosen, name } : chosen, { select: null });

  return (
    <View style={styles.choices}>
      <View
        role="radiogroup"
        aria-label={t('layouts.suggest.drafts')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={styles.row}>
        {width > 0 &&
          drafts.map((each, index) => {
            const checked = each.zones === draft.design.zones;
            return (
              <TouchableRipple
                key={index}
                borderless
                role="radio"
                aria-checked={checked}
                aria-label={t('layouts.suggest.draft', { number: index + 1 })}
                onPress={() => choose(each)}
                style={[styles.choice, checked && { borderColor: colors.primary }]}>
                <LayoutDrawing design={each} cards={cards} scale={scaleToFit(each, room)} />
              </TouchableRipple>
            );
          })}
      </View>
      <Hint small>{t('layouts.suggest.choose')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  choice: { padding: RING, borderWidth: RING, borderColor: 'transparent', borderRadius: radius.sm },
});

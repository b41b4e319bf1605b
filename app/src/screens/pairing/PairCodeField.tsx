// The six boxes of a pairing code, typed or pasted.
import { PAIR_CODE_LENGTH, tidyPairCode } from '@signage/core/screens/pairCode';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { Text } from 'react-native-paper';
import { FieldNote } from '../../components/forms/FieldNote';
import { t } from '../../services/i18n';
import { serverUrl } from '../../services/server';
import { radius, space, useTheme } from '../../theme';

type Props = { value: string; error?: string; onChange: (code: string) => void };

export function PairCodeField({ value, error, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = { color: colors.onSurface };
  const boxes = useRef<OTPTextView>(null);

  /** The library keeps several letters in one box, so they are spread from that box on. */
  const spread = (text: string, index: number): void => {
    // A whole code pasted into a filled box comes with that box's letter on one side of it.
    const pasted =
      text.length > PAIR_CODE_LENGTH && text[0] === value[index]?.toUpperCase()
        ? text.slice(1)
        : text;
    const code = pasted.length >= PAIR_CODE_LENGTH ? pasted : value.slice(0, index) + pasted;
    boxes.current?.setValue(code.slice(0, PAIR_CODE_LENGTH));
  };

  return (
    <View role="group" aria-label={t('screens.pair.code')} style={styles.field}>
      <Text variant="titleSmall">{t('screens.pair.code')}</Text>
      <OTPTextView
        ref={boxes}
        inputCount={PAIR_CODE_LENGTH}
        defaultValue={value}
        autoFocus={value === ''}
        aria-label={t('screens.pair.code')}
        keyboardType="default"
        autoCapitalize="characters"
        autoComplete="off"
        selectTextOnFocus
        maxLength={40}
        handleTextChange={onChange}
        handleCellTextChange={(text, index) => text.length > 1 && spread(tidyPairCode(text), index)}
        // The library ignores a paste that holds a space or a dash.
        onChange={({ nativeEvent: { text } }) => {
          const tidy = tidyPairCode(text);
          if (tidy && tidy.length < text.length)
            spread(tidy, boxes.current?.state.focusedInput ?? 0);
        }}
        tintColor={error ? colors.error : colors.primary}
        offTintColor={error ? colors.error : colors.outline}
        containerStyle={styles.boxes}
        textInputStyle={{ ...styles.box, ...ink }}
      />
      <FieldNote error={error} hint={t('screens.pair.codeHint', { url: serverUrl('/player') })} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  boxes: { gap: 4, maxWidth: 420 },
  box: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: radius.sm,
    fontSize: 26,
    fontWeight: '600',
    textTransform: 'uppercase',
  },
});

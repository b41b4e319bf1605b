// A bar for progress that the words beside it also state.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../theme';

type Props = { share: number };

export function Meter({ share }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={tones.info.edge}
      />
    </View>
  );
}

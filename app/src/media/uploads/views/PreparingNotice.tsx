// Once its picker has closed, a phone can take minutes to fetch and convert what was picked.
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../../components/Notice';
import { t } from '../../../services/i18n';
import { usePicking } from '../store';

type Props = { style?: StyleProp<ViewStyle> };

export function PreparingNotice({ style }: Props): ReactElement | null {
  if (usePicking() === 0) return null;
  return (
    <View style={style}>
      <Notice
        icon="timer-sand"
        text={t('media.uploads.preparing')}
        detail={t('media.uploads.preparingHint')}
      />
    </View>
  );
}

// What a takeover shows, where and until when, with its Stop button.
import { takeoverRoutes } from '@signage/core/schedules/api';
import type { Takeover } from '@signage/core/schedules/takeover';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { useApiMutation } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { formatMoment } from '../../services/format';
import { t } from '../../services/i18n';
import { space, TOUCH, useTheme } from '../../theme';

type Props = { takeover: Takeover; notes?: string[]; onPress?: () => void };

export function TakeoverHeading({ takeover, notes = [], onPress }: Props): ReactElement {
  const { id, content_name: name, ends_at } = takeover;
  const { tones } = useTheme();
  const stop = useApiMutation(takeoverRoutes.stop, () => toast.success(t('schedules.now.stopped')));
  const until = ends_at
    ? t('schedules.now.until', { moment: formatMoment(ends_at) })
    : t('schedules.now.untilStopped');
  const words = (
    <>
      <Icon name="lightning-bolt" color={tones.info.main} />
      <View style={styles.words}>
        <Text variant="titleSmall" numberOfLines={2}>
          {t('schedules.now.showing', { name })}
        </Text>
        <Hint small>{[until, ...notes].join(' · ')}</Hint>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple borderless role="button" onPress={onPress} style={styles.main}>
          {words}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{words}</View>
      )}
      <EditButton
        label={t('schedules.now.stop')}
        accessibilityLabel={t('schedules.now.stopNamed', { name })}
        loading={stop.isPending}
        onPress={() => stop.mutate({ params: { id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});

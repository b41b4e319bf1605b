// What the player last said was on show, with its picture. A tap opens the playlist or layout.
import type { ScreenDetail } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { TintedCard } from '../../components/TintedCard';
import { ContentPreview } from '../../content/ContentPreview';
import { useNav } from '../../navigation/useNav';
import { useExplanation } from '../../schedules/playing/useExplanation';
import { useOnline } from '../../services/connection';
import { t } from '../../services/i18n';
import { useTextScale } from '../../services/useTextScale';
import { space } from '../../theme';
import { ScreenPicture } from '../ScreenPicture';
import { describeAssigned } from '../status';

type Props = { screen: ScreenDetail };

export function OnScreenCard({ screen }: Props): ReactElement {
  const nav = useNav();
  const online = useOnline();
  const textScale = useTextScale();
  const { playing, status, assigned_name: assigned } = screen;
  const content = useExplanation(screen.id).data?.current.content;
  const editor = content?.type === 'layout' ? 'LayoutDesigner' : 'PlaylistEditor';
  const source =
    playing?.content_name && playing.content_name !== assigned && screen.up_to_date
      ? t('screens.detail.within', { name: playing.content_name })
      : assigned && t('screens.detail.assigned', { name: assigned });
  return (
    <TintedCard
      onPress={content ? () => nav.push(editor, { id: content.id }) : undefined}
      style={styles.card}>
      <ScreenPicture screen={screen} playing={playing} size={128}>
        {online && (playing?.kind === 'layout' || playing?.kind === 'app') && (
          <View style={StyleSheet.absoluteFill}>
            <ContentPreview
              bare
              source={{ saved: { type: playing.kind, id: playing.id } }}
              orientation={screen.orientation ?? 'landscape'}
              timeZone={screen.time_zone}
            />
          </View>
        )}
      </ScreenPicture>
      <View style={[styles.about, { flexBasis: 110 * textScale }]}>
        <View style={styles.words}>
          <Hint small>
            {t(status === 'offline' ? 'screens.detail.lastPlaying' : 'screens.detail.playing')}
          </Hint>
          <Text variant="titleMedium" numberOfLines={2}>
            {playing?.name ??
              t(status === 'unpaired' ? 'screens.detail.notReported' : 'screens.detail.idle')}
          </Text>
          <Hint lines={2}>{source ?? describeAssigned(screen)} </Hint>
        </View>
        {content && <Icon name="chevron-right" size={20} />}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  about: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});

// The first screenful of a screen: its status, what is on it, and the usual fixes.
import type { ScreenDetail } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EditRow } from '../../components/EditControls';
import { Row } from '../../components/lists/Row';
import { useNav } from '../../navigation/useNav';
import { NowPlayingCard } from '../../schedules/playing/NowPlayingCard';
import { t } from '../../services/i18n';
import { AssignButton } from './AssignButton';
import { CommandButtons } from './CommandButtons';
import { DeviceFacts } from './DeviceFacts';
import { OnScreenCard } from './OnScreenCard';
import { StatusSummary } from './StatusSummary';

type Props = { screen: ScreenDetail };

export function OverviewSection({ screen }: Props): ReactElement {
  const nav = useNav();
  const { id } = screen;
  return (
    <>
      <StatusSummary screen={screen} />
      <OnScreenCard screen={screen} />
      <AssignButton screen={screen} />
      {screen.has_device && <CommandButtons screen={screen} />}
      <DeviceFacts screen={screen} />
      <NowPlayingCard screenId={id} />
      <View>
        <EditRow
          flush
          chevron
          icon="flash-outline"
          title={t('screens.detail.showNow')}
          onPress={() => nav.push('ShowNow', { screen_ids: [id] })}
        />
        <Row
          flush
          chevron
          icon="lifebuoy"
          title={t('screens.detail.support')}
          onPress={() => nav.push('Support', { screen_id: id })}
        />
      </View>
    </>
  );
}

// Everywhere an asset is used, each a tap away.
import type { Use } from '@signage/core/api/errors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/lists/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useNav, type Nav } from '../../navigation/useNav';
import { t } from '../../services/i18n';

const PLACES: Record<Use['type'], { icon: string; open: (nav: Nav, id: string) => void }> = {
  playlist: {
    icon: 'play-box-multiple-outline',
    open: (nav, id) => nav.push('PlaylistEditor', { id }),
  },
  layout: { icon: 'view-quilt-outline', open: (nav, id) => nav.push('LayoutDesigner', { id }) },
  screen: { icon: 'television', open: (nav, id) => nav.push('ScreenDetail', { id }) },
  schedule_rule: { icon: 'calendar-clock-outline', open: (nav) => nav.push('Schedules') },
  takeover: { icon: 'bullhorn-outline', open: (nav) => nav.push('Schedules') },
};

type Props = { uses: Use[] };

export function AssetUses({ uses }: Props): ReactElement {
  const nav = useNav();
  return (
    <View>
      <SectionTitle title={t('media.uses.title')} />
      {uses.length === 0 && <Hint>{t('media.uses.none')}</Hint>}
      {uses.map(({ type, id, name }) => (
        <Row
          key={id}
          flush
          chevron
          title={name}
          description={t(`media.uses.${type}`)}
          icon={PLACES[type].icon}
          onPress={() => PLACES[type].open(nav, id)}
        />
      ))}
    </View>
  );
}

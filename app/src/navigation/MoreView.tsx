// The last tab: everything that has no tab of its own.
import type { ReactElement } from 'react';
import { Row } from '../components/lists/Row';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { t } from '../services/i18n';
import { useAccount } from '../services/account';
import { useNav } from './useNav';

const ENTRIES = [
  ['Schedules', 'calendar-clock-outline'],
  ['Layouts', 'view-quilt-outline'],
  ['Apps', 'puzzle-outline'],
  ['Locations', 'map-marker-outline'],
  ['Team', 'account-multiple-outline'],
  ['Settings', 'cog-outline'],
  ['Support', 'lifebuoy'],
] as const;

export function MoreView(): ReactElement {
  const nav = useNav();
  const { role, organization } = useAccount();
  return (
    <Page title={t('common.tab.More')} subtitle={organization.name}>
      <ScrollBody flush>
        {ENTRIES.filter(([name]) => name !== 'Team' || role === 'owner').map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`common.more.${name}.title`)}
            description={t(`common.more.${name}.hint`)}
            chevron
            onPress={() => nav.navigate(name)}
          />
        ))}
      </ScrollBody>
    </Page>
  );
}

// The next step from an empty organisation to a picture on a TV. It goes once something is playing.
import { ruleRoutes } from '@signage/core/schedules/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EditButton } from '../components/EditControls';
import { Hint } from '../components/Hint';
import { Row } from '../components/lists/Row';
import { SectionTitle } from '../components/SectionTitle';
import { TintedCard } from '../components/TintedCard';
import { openTab, useNav } from '../navigation/useNav';
import { AssignButton } from '../screens/details/AssignButton';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { serverUrl } from '../services/server';
import { space } from '../theme';

type Props = { screens: Screen[] };

export function FirstSteps({ screens }: Props): ReactElement | null {
  const nav = useNav();
  const rules = useApiList(ruleRoutes.list, { query: {} }).items;
  const [first] = screens;

  if (!first) {
    return (
      <>
        <TintedCard tone="info" style={styles.prompt}>
          <Hint small>{t('dashboard.step', { step: 1 })}</Hint>
          <SectionTitle title={t('dashboard.first.title')} />
          <Hint>{t('dashboard.first.hint', { url: serverUrl('/player') })}</Hint>
          <EditButton
            icon="plus"
            label={t('screens.pair.title')}
            onPress={() => nav.navigate('PairScreen')}
          />
        </TintedCard>
        <Row
          flush
          chevron
          icon="image-plus-outline"
          title={t('dashboard.noTv.title')}
          description={t('dashboard.noTv.hint')}
          onPress={() => openTab('Media')}
        />
      </>
    );
  }
  if (rules?.length !== 0 || screens.some((screen) => screen.assigned_type !== 'none')) return null;
  return (
    <TintedCard tone="info" style={styles.prompt}>
      <Hint small>{t('dashboard.step', { step: 2 })}</Hint>
      <SectionTitle title={t('dashboard.second.title', { name: first.name })} />
      <Hint>{t('dashboard.second.hint')}</Hint>
      <AssignButton screen={first} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({ prompt: { padding: space.lg } });

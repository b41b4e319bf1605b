// Pairs a screen, then shows it coming online and offers the next step.
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { useNav } from '../../navigation/useNav';
import type { ViewProps } from '../../navigation/views';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { AssignButton } from '../details/AssignButton';
import { useScreen } from '../details/useScreen';
import { ScreenCard } from '../ScreenCard';
import { PairForm } from './PairForm';

export function PairView({ route }: ViewProps<'PairScreen'>): ReactElement {
  const nav = useNav();
  const { visible } = useEditGuard();
  const { code, location_id: locationId } = route.params ?? {};
  const [paired, setPaired] = useState<Screen>();

  if (!visible) {
    return (
      <Page title={t('screens.pair.title')}>
        <EmptyState
          icon="lock-outline"
          title={t('screens.pair.viewer')}
          hint={t('screens.pair.viewerHint')}
        />
      </Page>
    );
  }
  // Scanning the next screen's QR code brings a new code, which starts a new form.
  if (paired && !code) return <Paired first={paired} onAnother={() => setPaired(undefined)} />;
  const finish = (screen: Screen): void => {
    nav.setParams({ code: undefined, location_id: screen.location_id });
    setPaired(screen);
  };
  return <PairForm key={code} code={code} locationId={locationId} onPaired={finish} />;
}

function Paired({ first, onAnother }: { first: Screen; onAnother: () => void }): ReactElement {
  const nav = useNav();
  const screen = useScreen(first.id).data ?? first;
  return (
    <Page
      title={t('screens.pair.title')}
      footer={<Button mode="text" label={t('common.action.done')} onPress={nav.goBack} />}>
      <ScrollBody>
        <Notice
          tone="good"
          icon="check-decagram"
          text={t('screens.pair.done', { name: screen.name })}
          detail={t('screens.pair.doneHint')}
        />
        <ScreenCard
          withLocation
          screen={screen}
          batch={[screen]}
          onPress={({ id }) => nav.replace('ScreenDetail', { id })}
        />
        <AssignButton screen={screen} />
        <Button mode="outlined" icon="plus" label={t('screens.pair.another')} onPress={onAnother} />
      </ScrollBody>
    </Page>
  );
}

// The takeovers that are running, and the form that starts one.
import { useState, type ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/forms/FormError';
import { Hint } from '../../components/Hint';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { TintedCard } from '../../components/TintedCard';
import type { ViewProps } from '../../navigation/views';
import { DeliveryProgress } from '../../screens/DeliveryProgress';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { TakeoverFields } from './TakeoverFields';
import { TakeoverHeading } from './TakeoverHeading';
import { useTakeoverForm } from './useTakeoverForm';
import { useTakeovers } from './useTakeovers';

export function ShowNowView({ route }: ViewProps<'ShowNow'>): ReactElement {
  const screenIds = route.params?.screen_ids;
  const running = useTakeovers();
  const canEdit = useEditGuard().visible;
  // Opened for some screens, it is to start one. Otherwise what is running comes first.
  const [adding, setAdding] = useState(screenIds !== undefined);
  const form = useTakeoverForm(screenIds, () => setAdding(false));
  const composing = canEdit && (adding || form.dirty || running.length === 0);

  const footer = composing ? (
    <>
      <FormError message={form.error} />
      <EditButton
        icon="lightning-bolt"
        label={t('schedules.now.title')}
        loading={form.saving}
        onPress={form.start}
      />
    </>
  ) : (
    canEdit && (
      <EditButton
        mode="tonal"
        icon="plus"
        label={t('schedules.now.another')}
        onPress={() => setAdding(true)}
      />
    )
  );
  return (
    <Page title={t('schedules.now.title')} footer={footer}>
      <ScrollBody>
        {composing && (
          <>
            <Hint>{t('schedules.now.intro')}</Hint>
            <TakeoverFields form={form} />
          </>
        )}
        {running.map((takeover) => (
          <TintedCard key={takeover.id}>
            <TakeoverHeading
              takeover={takeover}
              notes={[t('schedules.screens', { count: takeover.screen_count })]}
            />
            <DeliveryProgress of={{ takeover_id: takeover.id }} />
          </TintedCard>
        ))}
        {!canEdit && running.length === 0 && (
          <EmptyState
            icon="lightning-bolt"
            title={t('schedules.now.none')}
            hint={t('schedules.now.noneHint')}
          />
        )}
      </ScrollBody>
    </Page>
  );
}

// Gives a screen another device. Its content, schedule and history stay.
import { screenRoutes } from '@signage/core/screens/api';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { EditButton } from '../../components/EditControls';
import { FormError } from '../../components/forms/FormError';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { useNav } from '../../navigation/useNav';
import type { ViewProps } from '../../navigation/views';
import { save } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useScreen } from '../details/useScreen';
import { PairCodeField } from './PairCodeField';

export function ReplaceDeviceView({
  route: {
    params: { id },
  },
}: ViewProps<'ReplaceDevice'>): ReactElement {
  const nav = useNav();
  const screen = useScreen(id).data;
  const form = useSchemaForm(screenRoutes.pair.body, { pair_code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'pair_code' });
  const pair = form.submit(async (body) => {
    const { name } = await save(screenRoutes.pair, { params: { id }, body });
    toast.success(t('screens.pair.done', { name }));
    nav.goBack();
  });
  return (
    <Page
      title={t(
        screen?.has_device === false ? 'screens.manage.pairDevice' : 'screens.manage.replace',
      )}
      subtitle={screen?.name}
      footer={
        <>
          <FormError message={form.error} />
          <EditButton label={t('screens.pair.submit')} onPress={pair} loading={form.saving} />
        </>
      }>
      <ScrollBody>
        <PairCodeField
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <Notice
          text={t('screens.pair.takesOver')}
          detail={screen?.has_device ? t('screens.pair.wipesOld') : undefined}
        />
      </ScrollBody>
    </Page>
  );
}

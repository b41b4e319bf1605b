// Assigns content to one screen, then shows it arriving.
import type { ScreenChanges } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { AssignSheet } from '../AssignSheet';
import { DeliveryProgress } from '../DeliveryProgress';
import { labelAssignment } from '../labelAssignment';
import { changeScreen } from './useScreen';

type Props = { screen: Screen };

export function AssignButton({ screen }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [sent, setSent] = useState<string>();
  const of = { screen_ids: [screen.id] };
  const assign = (changes: ScreenChanges, name: string): void => {
    setSent(undefined);
    changeScreen(screen.id, changes)
      .then(() => labelAssignment(of, changes, name))
      .then(setSent, toast.error);
  };
  return (
    <>
      {sent && <DeliveryProgress of={of} label={sent} onDismiss={() => setSent(undefined)} />}
      <EditButton
        icon="playlist-play"
        label={t('screens.assign.title')}
        onPress={() => setPicking(true)}
      />
      {picking && <AssignSheet screen={screen} onPick={assign} onClose={() => setPicking(false)} />}
    </>
  );
}

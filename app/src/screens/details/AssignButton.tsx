// Assigns content to one screen, then shows it arriving.
import type { ScreenChanges } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { AssignmentProgress, type Assignment } from '../AssignmentProgress';
import { AssignSheet } from '../AssignSheet';
import { changeScreen } from './useScreen';

type Props = { screen: Screen };

export function AssignButton({ screen }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [sent, setSent] = useState<Assignment>();
  const assign = (changes: ScreenChanges, name: string): void => {
    setSent(undefined);
    changeScreen(screen.id, changes).then(
      () => setSent({ screens: { screen_ids: [screen.id] }, changes, name }),
      toast.error,
    );
  };
  return (
    <>
      {sent && <AssignmentProgress {...sent} onDismiss={() => setSent(undefined)} />}
      <EditButton
        icon="playlist-play"
        label={t('screens.assign.title')}
        onPress={() => setPicking(true)}
      />
      {picking && <AssignSheet screen={screen} onPick={assign} onClose={() => setPicking(false)} />}
    </>
  );
}

// A source whose picker hands over only what the user chooses, so the system never asks.
import type { ReactElement } from 'react';
import { Row } from '../../components/lists/Row';
import { t } from '../../services/i18n';
import { useTheme } from '../../theme';

type Props = { title: string };

export function NoPermissionNeeded({ title }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <Row
      icon="check-circle"
      iconColor={tones.good.main}
      title={title}
      description={t('settings.permissions.notNeeded')}
    />
  );
}

// A permission with its state, and a tap that fixes it.
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { t } from '../../services/i18n';
import { useTheme } from '../../theme';
import { Row } from './Row';

export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'unavailable';

const LOOK = {
  granted: ['check-circle', 'good'],
  undetermined: ['help-circle-outline', 'warning'],
  denied: ['close-circle', 'danger'],
  unavailable: ['minus-circle-outline', 'neutral'],
} as const;

type Props = {
  title: string;
  state: PermissionState;
  /** How to allow it once the system no longer asks. */
  deniedHint: string;
  onRequest: () => unknown;
};

export function PermissionRow({ title, state, deniedHint, onRequest }: Props): ReactElement {
  const { tones } = useTheme();
  const [icon, tone] = LOOK[state];
  const canOpenSettings = state === 'denied' && Platform.OS !== 'web';
  const fix =
    state === 'undetermined'
      ? onRequest
      : canOpenSettings
        ? () => Linking.openSettings()
        : undefined;
  return (
    <Row
      title={title}
      description={state === 'denied' ? deniedHint : t(`common.permission.${state}`)}
      icon={icon}
      iconColor={tones[tone].main}
      chevron={Boolean(fix)}
      onPress={fix}
    />
  );
}

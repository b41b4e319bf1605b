// A command and how far it has come.
import type { Command, CommandState } from '@signage/core/screens/api';
import type { ReactElement } from 'react';
import { Row } from '../../components/lists/Row';
import { Pill } from '../../components/Pill';
import { formatMoment } from '../../services/format';
import { t } from '../../services/i18n';
import type { Tone } from '../../theme';
import { COMMAND_ICONS } from '../status';

const LOOK: Record<CommandState, { tone: Tone; icon: string }> = {
  queued: { tone: 'neutral', icon: 'clock-outline' },
  delivered: { tone: 'info', icon: 'check' },
  done: { tone: 'good', icon: 'check-all' },
  failed: { tone: 'danger', icon: 'close' },
};

type Props = { command: Command; zone: string };

export function CommandRow({
  command: { kind, state, created_at: at },
  zone,
}: Props): ReactElement {
  return (
    <Row
      flush
      icon={COMMAND_ICONS[kind]}
      title={t(`screens.command.${kind}`)}
      description={formatMoment(at, zone)}
      right={<Pill {...LOOK[state]} label={t(`screens.command.state.${state}`)} />}
    />
  );
}

// Where a takeover shows: chosen screens, chosen locations, or everywhere.
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FieldNote } from '../../components/forms/FieldNote';
import { LocationPicker } from '../../locations/LocationPicker';
import { ScreenPicker } from '../../screens/ScreenPicker';
import { t } from '../../services/i18n';
import { ChoiceChips } from '../fields/ChoiceChips';
import { FieldGroup } from '../fields/FieldGroup';
import type { TakeoverForm } from './useTakeoverForm';

const KINDS = ['screens', 'locations', 'all'] as const;
type Kind = (typeof KINDS)[number];

const NOWHERE = { all_screens: false, screen_ids: [], location_ids: [] };

const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

const nameOf = (kind: Kind): string =>
  t(kind === 'all' ? 'schedules.allScreens' : `schedules.now.${kind}`);

type Props = { form: TakeoverForm };

export function AudienceField({ form: { values, errorOf, change } }: Props): ReactElement {
  const { all_screens, screen_ids, location_ids } = values;
  const [picking, setPicking] = useState<Kind>();
  const kind = KINDS[[screen_ids.length > 0, location_ids.length > 0, all_screens].indexOf(true)];
  const close = (): void => setPicking(undefined);
  const picker = {
    multiple: true,
    selectedIds: [...screen_ids, ...location_ids],
    onClose: close,
    footer: <Button label={t('common.action.done')} onPress={close} />,
  };
  return (
    <FieldGroup title={t('schedules.rule.where')}>
      <ChoiceChips
        label={t('schedules.rule.where')}
        choices={KINDS}
        nameOf={nameOf}
        value={kind}
        onChange={(chosen) =>
          chosen === 'all' ? change({ ...NOWHERE, all_screens: true }) : setPicking(chosen)
        }
      />
      {kind && kind !== 'all' && (
        <ChoiceField
          label={nameOf(kind)}
          value={
            kind === 'screens'
              ? t('schedules.screens', { count: screen_ids.length })
              : t('schedules.now.locationCount', { count: location_ids.length })
          }
          onPress={() => setPicking(kind)}
        />
      )}
      <FieldNote error={errorOf('screen_ids')} />
      {picking === 'screens' && (
        <ScreenPicker
          {...picker}
          onPick={({ id }) => change({ ...NOWHERE, screen_ids: toggled(screen_ids, id) })}
        />
      )}
      {picking === 'locations' && (
        <LocationPicker
          {...picker}
          onPick={({ id }) => change({ ...NOWHERE, location_ids: toggled(location_ids, id) })}
        />
      )}
    </FieldGroup>
  );
}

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
import { sayList } from '../words';
import type { TakeoverForm } from './useTakeoverForm';

const KINDS = ['screens', 'locations', 'all'] as const;
type Kind = (typeof KINDS)[number];

const NAMED = 3;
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
  // Screens that the view was opened for are known only by id, and so are counted.
  const [names, setNames] = useState<Record<string, string>>({});
  const selectedIds = [...screen_ids, ...location_ids];
  const named = selectedIds.flatMap((id) => names[id] ?? []);
  const close = (): void => setPicking(undefined);
  const picker = {
    multiple: true,
    selectedIds,
    onPick: ({ id, name }: { id: string; name: string }) => {
      const field = picking === 'screens' ? 'screen_ids' : 'location_ids';
      setNames({ ...names, [id]: name });
      change({ ...NOWHERE, [field]: toggled(values[field], id) });
    },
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
            named.length === selectedIds.length
              ? sayList(named.slice(0, NAMED), named.length)
              : t('schedules.screens', { count: screen_ids.length })
          }
          onPress={() => setPicking(kind)}
        />
      )}
      <FieldNote error={errorOf('screen_ids')} />
      {picking === 'screens' && <ScreenPicker {...picker} />}
      {picking === 'locations' && <LocationPicker {...picker} />}
    </FieldGroup>
  );
}

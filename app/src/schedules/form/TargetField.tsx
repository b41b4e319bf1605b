// Where a rule plays: a screen, a location, a tag or everywhere.
import { targetType, type TargetType } from '@signage/core/schedules/rule';
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FieldNote } from '../../components/forms/FieldNote';
import { LocationPicker } from '../../locations/LocationPicker';
import { ScreenPicker } from '../../screens/ScreenPicker';
import { t } from '../../services/i18n';
import { TagPicker } from '../../tags/TagPicker';
import { ChoiceChips } from '../fields/ChoiceChips';
import { FieldGroup } from '../fields/FieldGroup';
import type { RuleFieldProps, TargetLabel } from './ruleValues';

type Props = RuleFieldProps & {
  name: string | undefined;
  onLabel: (label: TargetLabel | undefined) => void;
};

export function TargetField({
  values,
  errors,
  disabled,
  name,
  onChange,
  onLabel,
}: Props): ReactElement {
  const { target_type: type, target_id } = values;
  // The type changes only once something is picked, so closing a picker loses nothing.
  const [picking, setPicking] = useState<TargetType>();
  const picker = {
    selectedIds: target_id ? [target_id] : [],
    onClose: () => setPicking(undefined),
    onPick: (picked: { id: string; name: string; time_zone?: string }) => {
      onChange({ target_type: picking, target_id: picked.id });
      onLabel({ name: picked.name, time_zone: picked.time_zone ?? null });
      setPicking(undefined);
    },
  };
  const choose = (chosen: TargetType): void => {
    if (chosen !== 'organization') return setPicking(chosen);
    onChange({ target_type: chosen, target_id: null });
    onLabel(undefined);
  };
  return (
    <FieldGroup title={t('schedules.rule.where')}>
      <ChoiceChips
        label={t('schedules.rule.where')}
        choices={targetType.options}
        nameOf={(choice) => t(`schedules.rule.target.${choice}`)}
        value={type}
        disabled={disabled}
        onChange={choose}
      />
      {type === 'organization' ? (
        <FieldNote hint={t('schedules.rule.everyScreenHint')} />
      ) : (
        <ChoiceField
          label={t(`schedules.rule.target.${type}`)}
          value={name}
          hint={type === 'tag' ? t('schedules.rule.ownZonesHint') : undefined}
          error={errors.target_id}
          disabled={disabled}
          onPress={() => setPicking(type)}
        />
      )}
      {picking === 'screen' && <ScreenPicker {...picker} />}
      {picking === 'location' && <LocationPicker {...picker} />}
      {picking === 'tag' && <TagPicker {...picker} />}
    </FieldGroup>
  );
}

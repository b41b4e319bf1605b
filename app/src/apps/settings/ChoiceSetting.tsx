// One or several of a setting's own choices. A long list can be searched.
import { fold } from '@signage/core/api/search';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { noMatches } from '../../components/EmptyState';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { localList, PickerSheet } from '../../components/overlays/PickerSheet';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { wordsOf, type SettingProps } from './schema';

const FEW = 8;

export function ChoiceSetting(props: SettingProps): ReactElement {
  const { schema, value, onChange } = props;
  const [search, setSearch] = useState<string | null>(null);
  const words = wordsOf(props);
  const several = schema.items !== undefined;
  const { enum: ids = [], labels } = schema.items ?? schema;
  const choices = ids.map((id) => ({ id, title: labels?.[id] ?? id }));
  const chosen = choices.filter(({ id }) => [value].flat().includes(id));
  const chosenIds = chosen.map(({ id }) => id);
  const close = () => setSearch(null);

  const pick = (picked: string): void => {
    if (several) return onChange(ids.filter((id) => chosenIds.includes(id) !== (id === picked)));
    onChange(picked);
    close();
  };
  const open = (): void => {
    if (several || choices.length > FEW) return setSearch('');
    showActions(
      words.label,
      choices.map(({ id, title }) => ({
        label: title,
        selected: id === value,
        onPress: () => pick(id),
      })),
    );
  };

  return (
    <>
      <ChoiceField
        {...words}
        value={chosen.map(({ title }) => title).join(', ') || undefined}
        onPress={open}
      />
      {search !== null && (
        <PickerSheet
          title={words.label}
          list={localList(choices.filter(({ title }) => fold(title).includes(fold(search.trim()))))}
          search={search}
          onSearch={setSearch}
          describe={({ title }) => ({ title })}
          selectedIds={chosenIds}
          multiple={several}
          onPick={({ id }) => pick(id)}
          onClose={close}
          empty={noMatches()}
          footer={several && <Button label={t('common.action.done')} onPress={close} />}
        />
      )}
    </>
  );
}

// The first and last days on which an item plays.
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { DateField } from '../../schedules/fields/DateField';
import { FieldGroup } from '../../schedules/fields/FieldGroup';
import { FieldPair } from '../../schedules/fields/FieldPair';
import { t } from '../../services/i18n';
import { faultOf, type DraftItem } from '../draft/design';
import type { ItemSettings } from '../draft/edits';

type Props = { item: DraftItem; onChange: (settings: ItemSettings) => void };

export function ItemDates({ item, onChange }: Props): ReactElement {
  const clear = (item.start_date ?? item.end_date) && (
    <Button
      mode="text"
      label={t('playlists.dates.clear')}
      onPress={() => onChange({ start_date: null, end_date: null })}
    />
  );
  return (
    <FieldGroup title={t('playlists.dates.title')} right={clear}>
      <FieldPair>
        <DateField
          label={t('playlists.dates.first')}
          placeholder={t('playlists.dates.now')}
          value={item.start_date}
          onChange={(start_date) => onChange({ start_date })}
        />
        <DateField
          label={t('playlists.dates.last')}
          placeholder={t('playlists.dates.never')}
          value={item.end_date}
          near={item.start_date ?? undefined}
          error={faultOf(item) === 'dates' ? t('playlists.fault.dates') : undefined}
          onChange={(end_date) => onChange({ end_date })}
        />
      </FieldPair>
      <Hint small>{t('playlists.dates.hint')}</Hint>
    </FieldGroup>
  );
}

// A list whose entries can be added, moved and removed. Entries with several parts fold to a row.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/forms/FieldNote';
import { Hint } from '../../components/Hint';
import { IconAction } from '../../components/IconAction';
import { Row } from '../../components/lists/Row';
import { TintedCard } from '../../components/TintedCard';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { blankOf, partOf, wordsOf, type SettingProps } from './schema';
import { summaryOf } from './summary';

type Props = SettingProps & { renderEntry: (entry: SettingProps) => ReactElement };

const brief = (text: string): string => (text.length > 70 ? `${text.slice(0, 69)}…` : text);

export function ListSetting({ renderEntry, ...props }: Props): ReactElement {
  const { schema, onChange, errors } = props;
  const { label, hint, error } = wordsOf(props);
  const item = schema.items ?? {};
  const entries: unknown[] = Array.isArray(props.value) ? props.value : [];
  const [openAt, setOpenAt] = useState(entries.length === 1 ? 0 : -1);

  const change = (next: unknown[], open: number): void => {
    onChange(next);
    setOpenAt(open);
  };
  const offerActions = (index: number, name: string): void => {
    const others = entries.filter((_entry, at) => at !== index);
    const moveTo = (to: number) => () =>
      change([...others.slice(0, to), entries[index], ...others.slice(to)], -1);
    showActions(name, [
      index > 0 && { label: t('apps.setting.up'), icon: 'arrow-up', onPress: moveTo(index - 1) },
      index < others.length && {
        label: t('apps.setting.down'),
        icon: 'arrow-down',
        onPress: moveTo(index + 1),
      },
      {
        label: t('common.action.remove'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => change(others, -1),
      },
    ]);
  };

  const drawn = entries.map((value, index) => {
    const numbered = t('apps.setting.entry', { name: item.title ?? label, number: index + 1 });
    const [first, ...rest] = summaryOf(item, value);
    const name = item.properties ? brief(first ?? t('apps.setting.newEntry')) : numbered;
    const entry = {
      schema: { ...item, title: numbered },
      value,
      onChange: (next: unknown) =>
        onChange(entries.map((each, at) => (at === index ? next : each))),
      errors: partOf(errors, index),
    };
    const actions = (
      <IconAction
        icon="dots-vertical"
        label={t('apps.setting.actions', { name })}
        onPress={() => offerActions(index, name)}
      />
    );
    if (!item.properties) {
      return (
        <View key={index} style={styles.single}>
          <View style={styles.fill}>{renderEntry(entry)}</View>
          {actions}
        </View>
      );
    }
    const open = index === openAt;
    return (
      <TintedCard
        key={index}
        tone={entry.errors && !open ? 'danger' : undefined}
        style={styles.card}>
        <Row
          flush
          title={name}
          description={
            open ? undefined : entry.errors ? t('apps.checkFields') : brief(rest.join(' · '))
          }
          expanded={open}
          right={actions}
          onPress={() => setOpenAt(open ? -1 : index)}
        />
        {open && <View style={styles.parts}>{renderEntry(entry)}</View>}
      </TintedCard>
    );
  });

  return (
    <View role="group" aria-label={label} style={styles.list}>
      <Text variant="titleSmall">{label}</Text>
      {hint && <Hint small>{hint}</Hint>}
      {drawn}
      <FieldNote error={error} />
      {entries.length < (schema.maxItems ?? Infinity) && (
        <Button
          mode="text"
          icon="plus"
          label={schema.add ?? t('common.action.add')}
          onPress={() => change([...entries, blankOf(item)], entries.length)}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  single: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: { paddingVertical: 0, paddingRight: 0, gap: 0 },
  parts: { paddingRight: space.md, paddingBottom: space.md },
  add: { alignSelf: 'flex-start' },
});

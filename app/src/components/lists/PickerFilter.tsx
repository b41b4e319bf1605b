// A filter button that narrows a list to one thing, chosen in a picker.
import { useState, type ComponentType, type ReactElement } from 'react';
import type { PickerProps } from '../overlays/PickerSheet';
import { FilterButton } from './FilterButton';

export type FilterProps = { id: string | undefined; onChange: (id: string | undefined) => void };

type Props = FilterProps & {
  label: string;
  icon?: string;
  picker: ComponentType<PickerProps<{ id: string }>>;
};

export function PickerFilter({ id, onChange, picker: Picker, ...button }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (next?: string): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <FilterButton menu {...button} active={Boolean(id)} onPress={() => setOpen(true)} />
      {open && (
        <Picker
          selectedIds={id ? [id] : []}
          onPick={(picked) => choose(picked.id)}
          onPickAll={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

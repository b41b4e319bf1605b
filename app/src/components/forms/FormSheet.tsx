// A short form in a sheet, which asks before closing on what was typed.
import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { ScrollBody } from '../ScrollBody';
import { FormError } from './FormError';
import { confirmDiscard } from './useDiscardGuard';

type Props = {
  title: string;
  /** From `useSchemaForm`. */
  form: { error: string | undefined; saving: boolean; dirty: boolean };
  action: ButtonProps;
  onClose: () => void;
  children: ReactNode;
};

export function FormSheet({ title, form, action, onClose, children }: Props): ReactElement {
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          <FormError message={form.error} />
          <Button {...action} loading={form.saving} />
        </>
      }>
      <ScrollBody>{children}</ScrollBody>
    </Sheet>
  );
}

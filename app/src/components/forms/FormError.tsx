// A refusal that belongs to no one field. Put it beside the form's main button.
import type { ReactElement } from 'react';
import { Notice } from '../Notice';

type Props = { message: string | undefined };

export function FormError({ message }: Props): ReactElement | null {
  return message ? <Notice tone="danger" icon="alert-circle-outline" text={message} /> : null;
}

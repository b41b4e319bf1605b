import type { Feature } from '../navigation/views';
import { ConfirmEmailView } from './ConfirmEmailView';

declare module '../navigation/views' {
  interface ViewParams {
    ConfirmEmail: { token?: string } | undefined;
  }
}

export const accounts: Feature = {
  tab: 'Dashboard',
  views: { ConfirmEmail: { path: 'confirm', component: () => ConfirmEmailView } },
};

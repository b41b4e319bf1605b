// The server's address as someone types or pastes it on a phone.
import { z } from 'zod';
import { t } from '../services/i18n';

const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?)(?:[/?#].*)?$/;
/** A number, a bare machine name or a private one: these have no certificate. As in app.json. */
const ON_A_LAN = /^([\d.]+|\[.*\]|[^.:]+|.*\.(local|lan|internal|home\.arpa))(:\d+)?$/;

export const serverAddress = z.string().transform((typed, context) => {
  const [, scheme, host] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (host) return `${scheme ?? (ON_A_LAN.test(host) ? 'http' : 'https')}://${host}`;
  context.addIssue({ code: 'custom', message: t('accounts.server.invalid') });
  return z.NEVER;
});

// What a push, an email or a webhook says about screens of one location.
import type { Gathering } from './damping';

const NAMES_SHOWN = 3;
const BODY_LENGTH = 300;
const STATE = {
  offline: ['is offline', 'are offline'],
  attention: ['needs attention', 'need attention'],
  online: ['is back online', 'are back online'],
} as const;

export type Incident = {
  status: Gathering['status'];
  location_name: string;
  screens: { name: string; reason: string | null }[];
};

export function describeIncident({ status, location_name, screens }: Incident): {
  title: string;
  body: string;
} {
  const names = screens.slice(0, NAMES_SHOWN).map((screen) => screen.name);
  const more = screens.length > NAMES_SHOWN ? ` and ${screens.length - NAMES_SHOWN} more` : '';
  const reasons = [...new Set(screens.flatMap((screen) => screen.reason ?? []))].join('; ');
  const [title, subject] =
    screens.length === 1
      ? [`${names[0]} ${STATE[status][0]}`, location_name]
      : [
          `${screens.length} screens at ${location_name} ${STATE[status][1]}`,
          names.join(', ') + more,
        ];
  const body = [...(reasons ? `${subject}: ${reasons}` : subject)];
  return {
    title,
    body: body.length > BODY_LENGTH ? `${body.slice(0, BODY_LENGTH - 1).join('')}…` : body.join(''),
  };
}

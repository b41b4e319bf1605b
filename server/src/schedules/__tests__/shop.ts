// An organisation with one screen in London, at noon on Wednesday 6 January 2027.
import { deviceRoutes } from '@signage/core/device/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { addLocation, pairScreen } from '../../../testing/players';
import { addContent } from '../../../testing/schedules';

export async function openShop(server, time_zone = 'Europe/London') {
  server.clock.freeze();
  server.clock.set('2027-01-06T12:00:00Z');
  const owner = await server.signUp({ plan: 'active' });
  const location = await addLocation(owner, { name: 'Soho', time_zone });
  const till = await pairScreen(server, owner, { locationId: location.id });
  const change = (screen, body) =>
    owner.call(screenRoutes.update, { params: { id: screen.screenId }, body });
  return {
    owner,
    location,
    till,
    menu: await addContent(owner, 'Menu'),
    sale: await addContent(owner, 'Sale'),
    async screenIn(name, zone) {
      const { id } = await addLocation(owner, { name, time_zone: zone });
      return pairScreen(server, owner, { name, locationId: id });
    },
    async tag(name, screens) {
      const { id } = await owner.call(tagRoutes.create, { body: { name } });
      for (const screen of screens) await change(screen, { add_tag_ids: [id] });
      return id;
    },
    assign: (screen, { content_type, content_id }) =>
      change(screen, { assigned_type: content_type, assigned_id: content_id }),
  };
}

export const manifestOf = (player) => player.call(deviceRoutes.manifest);

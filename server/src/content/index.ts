import { contentRoutes as routes } from '@signage/core/content/api';
import { previewDraft } from '../apps/content';
import type { Feature } from '../platform/feature';
import { cardsOf } from './cards';
import { compileAlone } from './compile';
import { previewOf } from './previews';

export function register({ services, mount }: Feature): void {
  mount(routes.cards, async ({ caller, body }) => ({
    cards: await cardsOf(services, caller.orgId, body.ids),
  }));
  mount(routes.preview, ({ caller, body }) => previewOf(services, caller.orgId, body));
  mount(
    routes.previewApp,
    async ({ caller, body }) => {
      const { content, data } = await previewDraft(services, caller.orgId, body);
      return {
        programme: compileAlone(content, content),
        file_urls: {},
        app_data: { [content.id]: data },
      };
    },
    { quiet: true },
  );
}

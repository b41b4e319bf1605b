import { catalogue } from '@signage/content-apps/catalogue';
import type { LayoutInput, Suggestions } from '@signage/core/layouts/api';
import { SUGGESTIONS_UNAVAILABLE } from '@signage/core/layouts/api';
import type { Canvas } from '@signage/core/layouts/zones';
import { refsOfZones } from '@signage/core/layouts/zones';
import { cardsOf } from '../content/cards';
import { idsOf } from '../content/holders';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { readBrief } from './designer/brief';
import { DRAFT_COUNT, design } from './designer/design';
import { gatherMaterials } from './gather';
import type { ModelRequest } from './languageModel';
import { askModel } from './languageModel';

async function modelDrafts({ log }: Services, request: ModelRequest): Promise<LayoutInput[]> {
  try {
    const drafts = await askModel(request);
    if (drafts.length === 0) throw new Error('No draft passed the checks');
    return drafts;
  } catch (err) {
    log.warn({ err }, 'The language model gave no layouts');
    throw new ApiError(503, 'suggestions_unavailable', SUGGESTIONS_UNAVAILABLE);
  }
}

export async function suggest(
  services: Services,
  orgId: string,
  { prompt, ...canvas }: Canvas & { prompt: string },
): Promise<Suggestions> {
  const { aiUrl: url, aiModel: model } = services.settings;
  const brief = readBrief(prompt, catalogue);
  const materials = await gatherMaterials(services.db, orgId, brief);
  const proposed = url
    ? await modelDrafts(services, { url, model, prompt, canvas, materials })
    : [];
  // The built-in designer also makes up for any of a model's drafts that failed the checks.
  const drafts = [...proposed, ...design(brief, canvas, materials)].slice(0, DRAFT_COUNT);
  const missing = catalogue.filter(
    ({ key }) => brief.appKeys.includes(key) && !materials.apps.some((app) => app.app_key === key),
  );
  return {
    drafts,
    cards: await cardsOf(services, orgId, idsOf(drafts.flatMap(({ zones }) => refsOfZones(zones)))),
    missing_apps: missing.map(({ name }) => name),
  };
}

import type { FastifyInstance } from 'fastify';

/** A scope whose every route is public, for pages and for plugins that add routes of their own. */
export async function openToAll(
  http: FastifyInstance,
  addRoutes: (scope: FastifyInstance) => Promise<void>,
): Promise<void> {
  await http.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    await addRoutes(scope);
  });
}

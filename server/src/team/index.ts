import type { Feature } from '../platform/feature';
import { mountInvitationRoutes } from './invitationRoutes';
import { mountJoinRoutes } from './joinRoutes';
import { mountMemberRoutes } from './memberRoutes';

export function register(feature: Feature): void {
  mountMemberRoutes(feature);
  mountInvitationRoutes(feature);
  mountJoinRoutes(feature);
}

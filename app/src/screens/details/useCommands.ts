import { screenRoutes, type Command } from '@signage/core/screens/api';
import { useApiList, type ApiList } from '../../services/api/hooks';
import { newsOf } from './useScreen';

/** A screen's commands, newest first. `useScreen` hears when they change. */
export function useCommands(id: string): ApiList<Command> {
  return useApiList(screenRoutes.commands, { params: { id }, query: {} }, { alsoOn: [newsOf(id)] });
}

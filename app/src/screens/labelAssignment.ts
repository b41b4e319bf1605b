// What to say once content is assigned: its name, and when it will show if not at once.
import type { ScreenChanges, ScreenSelection } from '@signage/core/screens/api';
import { describeAssignment } from '../schedules/effects';

export async function labelAssignment(
  screens: ScreenSelection,
  { assigned_type: type, assigned_id: id }: ScreenChanges,
  name: string,
): Promise<string> {
  if (!id || (type !== 'playlist' && type !== 'layout')) return name;
  // The assignment is saved already, so a failure here only costs the remark.
  const remark = await describeAssignment(screens, { type, id }).catch(() => null);
  return remark ? `${name}. ${remark}` : name;
}

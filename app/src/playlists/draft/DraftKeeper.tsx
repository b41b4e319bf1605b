// Loads the account's drafts. They outlast a session that expires, but not signing out.
import { useEffect } from 'react';
import { toast } from '../../services/feedback/toast';
import { beforeSignOut } from '../../services/signOut';
import { forgetDrafts, loadDrafts } from './store';

export function DraftKeeper(): null {
  useEffect(() => {
    loadDrafts().catch(toast.error);
    return beforeSignOut(forgetDrafts);
  }, []);
  return null;
}

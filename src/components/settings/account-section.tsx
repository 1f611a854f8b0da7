import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@/hooks/use-store-state';
import { formatPhone } from '@/lib/phone';

import { SignOutSheet } from '../auth/sign-out-sheet';
import { ListGroup, ListRow } from '../common/list';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const user = useStoreState('session', (state) => state.user);
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!user) {
    return null;
  }
  return (
    <>
      <ListGroup title={t('settings.sections.account')}>
        <ListRow icon={User} title={user.fullName} subtitle={formatPhone(user.phone)} />
        <ListRow
          icon={LogOut}
          tone="muted"
          title={t('auth.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </>
  );
}

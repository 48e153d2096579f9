import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { FirstVisit } from '@/components/auth/FirstVisit';
import { PendingInvite } from '@/components/groups/PendingInvite';
import { NotificationWatcher } from '@/components/notifications/NotificationWatcher';
import { AppLock } from '@/components/settings/AppLock';
import { HandoffRestorer } from '@/components/settle/HandoffRestorer';
import { HeroBannerContext } from '@/components/ui/Hero';
import { updateProfile } from '@/core/account/open';
import { useIdentity, useRuntime } from '@/lib/app/hooks';
import { SessionContext, UserContext, useSession, useUser } from '@/lib/session/hooks';
import { SyncBanner } from './SyncBanner';

const BANNER = <SyncBanner />;

export function SignedInNavigator() {
  const identity = useIdentity();
  if (identity.status !== 'signedIn') return null;
  return (
    <SessionContext key={identity.session.userId} value={identity.session}>
      <HeroBannerContext value={BANNER}>
        <AccountScreens />
      </HeroBannerContext>
    </SessionContext>
  );
}

function AccountScreens() {
  const user = useStore(useSession().account.store, (account) => account.user);
  if (!user) return <FirstVisit isNew={user === null} />;
  return (
    <UserContext value={user}>
      <AppLock>
        <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
        <ProfileFollower />
        <PendingInvite />
        <HandoffRestorer />
        <NotificationWatcher />
      </AppLock>
    </UserContext>
  );
}

/** The phone takes the account's theme and language, and the account takes the phone's time zone. */
function ProfileFollower() {
  const { preferences } = useRuntime();
  const session = useSession();
  const { locale, theme } = useUser();

  useEffect(() => preferences.setState({ locale, theme }), [preferences, locale, theme]);

  useEffect(() => {
    const timeZone = session.clock.timeZone();
    if (timeZone !== session.account.store.getState().user?.timeZone)
      void session.enqueue(updateProfile, { patch: { timeZone } });
  }, [session]);

  return null;
}

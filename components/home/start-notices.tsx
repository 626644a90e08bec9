import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { PermissionCard } from '@/components/permissions/permission-card';
import { NoticeCard } from '@/components/ui/notice-card';
import { selectActiveLimits, selectAreLimitsReadable } from '@/controllers/selectors';
import { getBlockingPermissions } from '@/domain/start-blocker';
import { useStores } from '@/hooks/use-stores';

import { useStartBlocker } from './use-start-blocker';

type LimitNoticeProps = {
  title: string;
  message: string;
  section?: 'plan';
};

function LimitNotice({ title, message, section }: LimitNoticeProps) {
  const navigation = useNavigation();
  const action = { label: 'Open limits', onPress: () => navigation.navigate('Limits', { section }) };
  return <NoticeCard severity="warning" title={title} message={message} action={action} />;
}

/** What keeps the hotspot from starting, and how to resolve it. */
export function StartNotices() {
  const blocker = useStartBlocker();
  const areLimitsReadable = useStores(selectAreLimitsReadable);
  const permissionNames = useStores(
    useShallow((stores) =>
      getBlockingPermissions(stores.system.getState().permissions, selectActiveLimits(stores)),
    ),
  );

  return (
    <>
      {permissionNames.map((name) => (
        <PermissionCard key={name} name={name} />
      ))}
      {blocker === 'battery' && (
        <LimitNotice title="Battery limit reached" message="Plug your phone in, or lower the limit." />
      )}
      {blocker === 'plan' && (
        <LimitNotice
          title="Plan limit reached"
          message="Raise the limit, or wait for your next billing cycle."
          section="plan"
        />
      )}
      {!areLimitsReadable && (
        <LimitNotice
          title="Your saved limits couldn’t be read"
          message="Only the limits shown here apply. Until you save them again, the widget, schedules and Bluetooth won’t start the hotspot."
        />
      )}
    </>
  );
}

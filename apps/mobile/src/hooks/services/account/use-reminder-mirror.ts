import { appLinks } from '@fullchair/domain';
import type { Reminder } from '@fullchair/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/common/use-adapters';
import { useCall } from '@/hooks/services/api/use-api';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useSession } from '@/store/session';
import { useMe } from './use-me';

/** Keeps the device's notifications equal to the server's reminders, and tells the server which it holds. */
export function useReminderMirror(): void {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const call = useCall();
  const isSignedOut = useSession(({ token, isRestored }) => isRestored && token === null);
  const { data: reminders, dataUpdatedAt } = useApiQuery('listReminders', useMe() ? {} : null, {
    staleTime: 0,
  });

  const { mutate: mirror } = useMutation({
    // One scope makes the runs take turns, so an older list never lands last.
    scope: { id: 'reminders' },
    async mutationFn(wanted: Reminder[] | null) {
      // Permission is first asked for when there is something to be reminded of.
      const held = wanted?.length && (await push.register()) ? wanted : [];
      await push.schedule(
        held.map(({ id, dueAt, businessName, bookingId }) => ({
          id,
          at: new Date(dueAt),
          title: businessName,
          // A closed app can't hear of a change, so this promises no time.
          body: t('visit.checkYourBooking'),
          path: appLinks.visit(bookingId),
        })),
      );
      if (wanted) await call('confirmReminders', { ids: held.map(({ id }) => id) });
    },
  });

  useEffect(() => {
    if (isSignedOut) mirror(null);
    else if (reminders) mirror(reminders);
  }, [mirror, isSignedOut, reminders, dataUpdatedAt]);
}

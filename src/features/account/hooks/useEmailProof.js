import { MINUTE_MS } from '@fourte/rules/basics/days';
import { CODE_MINUTES } from '@fourte/rules/schemas/account';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { ENTITLEMENT_PATH } from '@/shared/state/useEntitlement';
import { PROFILE_PATH } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';

/**
 * Proving an address with a mailed code. `sentTo` is where the last code went, which the device remembers
 * while she looks in her mail. `isCodeOpen` says that it hadn't run out when she came to this screen.
 */
export function useEmailProof() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [sent, setSent] = useDeviceValue('emailCode');
  const [openedAt] = useState(Date.now);

  return {
    sentTo: sent?.email,
    isCodeOpen: sent?.at > openedAt - CODE_MINUTES * MINUTE_MS,
    forget: () => setSent(undefined),

    async requestCode({ email, password }) {
      await api.post('/account/email/code', { email, password });
      await setSent({ email, at: Date.now() });
    },

    async confirm(proof) {
      const profile = await api.put('/account/email', proof);
      await queryClient.cancelQueries({ queryKey: [PROFILE_PATH] });
      queryClient.setQueryData([PROFILE_PATH], profile);
      // A plan may have been waiting for this address.
      queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_PATH] });
      await setSent(undefined);
    },
  };
}

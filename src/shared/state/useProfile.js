import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';
import { useServices } from './useServices';

export const PROFILE_PATH = '/profile';

/** Her profile, which is always at hand while she is signed in. */
export function useProfile() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { data: profile } = useApiQuery(PROFILE_PATH);

  async function changeProfile(answers) {
    const changed = await api.patch(PROFILE_PATH, answers);
    await queryClient.cancelQueries({ queryKey: [PROFILE_PATH] });
    queryClient.setQueryData([PROFILE_PATH], changed);
  }

  return { profile, changeProfile };
}

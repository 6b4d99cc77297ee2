import { QueryClient, QueryClientContext, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { useServices } from './useServices';

const CONTACT_PATH = '/contact';

// A guest can read the legal pages, and has no cache of her own.
const guestClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** `{supportEmail, joinUrl}`, each missing until the server has answered. */
export function useContact() {
  const { api } = useServices();
  const query = { queryKey: [CONTACT_PATH], queryFn: () => api.getAsGuest(CONTACT_PATH) };
  return useQuery(query, useContext(QueryClientContext) ?? guestClient).data ?? {};
}

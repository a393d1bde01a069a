import { QueryClientProvider } from '@tanstack/react-query';
import { QueryState } from '../components/QueryState';
import { useAccountQuery } from '../hooks/useAccount';
import { useOwnQueryClient } from '../hooks/useQueryClients';

function AccountLoader() {
  return <QueryState query={useAccountQuery()}>{() => null}</QueryState>;
}

/** Everything before a membership is known. */
export function GuestRoot({ hasToken }) {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      {hasToken && <AccountLoader />}
    </QueryClientProvider>
  );
}

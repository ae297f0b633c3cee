import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Credentials } from '@/core/account/credentials';
import {
  PRIVACY_PAGE,
  type LinkRequestReply,
  type LinkUse,
  type PasswordChange,
} from '@/core/account/protocol';
import * as actions from '@/services/account/actions';
import { confirmDeletion, deleteAccount, type DeletionResult } from '@/services/account/deletion';
import { joinAccount, type PlanQuestion, type PlanSide } from '@/services/account/join';
import { serverAddress } from '@/services/api/address';

export { forgetSavedSignIn } from '@/services/account/actions';
export { launch as retryLaunch } from '@/services/account/current';
export { UnreadableVault, wordsFor } from '@/services/account/problems';
export { failedWith } from '@/services/api/failure';

export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

const ASK_AGAIN_MS = 3000;

/** Fails at once when offline, and leaves no password behind in the cache. */
function useAction<Input = void, Result = void>(
  act: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  return useMutation({ mutationFn: (input: Input) => act(input), networkMode: 'always', gcTime: 0 });
}

export function useStartWithoutAccount(): Action {
  return useAction(actions.startWithoutAccount);
}

export function usePasswordEntry(creating: boolean): Action<Credentials, actions.SignedIn> {
  return useAction(creating ? actions.createAccount : actions.signInWithPassword);
}

export function useLinkRequest(): Action<string, LinkRequestReply> {
  return useAction(actions.requestLink);
}

export function useLinkEntry(): Action<LinkUse, actions.SignedIn> {
  return useAction(actions.signInWithLink);
}

export function usePasswordChange(): Action<PasswordChange> {
  const account = useAccount();
  return useAction((change: PasswordChange) => actions.setPassword(account, change));
}

export function useSignOut(): Action {
  return useAction(actions.signOutHere);
}

export function useJoin(): Action<PlanSide | undefined, PlanQuestion | undefined> {
  const account = useAccount();
  return useAction((chosen: PlanSide | undefined) => joinAccount(account, chosen));
}

/** After an unconfirmed deletion it keeps asking the server, and `stillThere` says that the account was kept. */
export function useAccountDeletion(): { deletion: Action<void, DeletionResult>; stillThere: boolean } {
  const account = useAccount();
  const deletion = useAction(() => deleteAccount(account));
  const { data: gone } = useQuery({
    queryKey: ['deletion', deletion.submittedAt],
    queryFn: () => confirmDeletion(account),
    enabled: deletion.data === 'unconfirmed',
    networkMode: 'always',
    retry: false,
    refetchInterval: ASK_AGAIN_MS,
  });
  return { deletion, stillThere: gone === false };
}

export function privacyAddress(): string | undefined {
  const server = serverAddress();
  return server && server + PRIVACY_PAGE;
}

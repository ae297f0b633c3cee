import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Credentials } from '@/core/account/credentials';
import type { LinkRequestReply } from '@/core/account/protocol';
import * as actions from '@/services/account/actions';

type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Fails at once when offline, and leaves no password behind in the cache. */
function useAction<Input = void, Result = void>(
  act: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  return useMutation({ mutationFn: (input: Input) => act(input), networkMode: 'always', gcTime: 0 });
}

export function usePasswordEntry(creating: boolean): Action<Credentials> {
  return useAction(creating ? actions.createAccount : actions.signInWithPassword);
}

export function useLinkRequest(): Action<string, LinkRequestReply> {
  return useAction(actions.requestLink);
}

export function useLinkEntry(): Action<string, Awaited<ReturnType<typeof actions.signInWithLink>>> {
  return useAction(actions.signInWithLink);
}

export function usePasswordChange(): Action<string> {
  const account = useAccount();
  return useAction((password: string) => actions.setPassword(account, password));
}

export function useSignOut(): Action {
  const account = useAccount();
  return useAction(() => actions.signOutHere(account));
}

export function useAccountDeletion(): Action {
  const account = useAccount();
  return useAction(() => actions.deleteAccount(account));
}

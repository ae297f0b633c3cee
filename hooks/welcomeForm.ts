import { useState } from 'react';
import type * as z from 'zod/mini';

import { linkRequestSchema, loginSchema, registerSchema, type Credentials } from '@/core/account/credentials';

import { useLinkRequest, usePasswordEntry } from './account';

interface WelcomeForm {
  readonly typed: Credentials;
  readonly faults: Partial<Credentials>;
  readonly entry: ReturnType<typeof usePasswordEntry>;
  readonly link: ReturnType<typeof useLinkRequest>;
  readonly type: (field: keyof Credentials, text: string) => void;
  readonly submit: () => void;
  readonly askForLink: () => void;
  readonly clearMessages: () => void;
}

export function useWelcomeForm(firstEmail: string, creating: boolean): WelcomeForm {
  const [typed, setTyped] = useState({ email: firstEmail, password: '' });
  const [faults, setFaults] = useState<Partial<Credentials>>({});
  const entry = usePasswordEntry(creating);
  const link = useLinkRequest();

  function clearMessages(): void {
    setFaults({});
    if (!entry.isPending) entry.reset();
    if (!link.isPending) link.reset();
  }

  function send<Input>(schema: z.ZodMiniType<Input>, call: (input: Input) => void): void {
    if (entry.isPending) return;
    clearMessages();
    const parsed = schema.safeParse(typed);
    if (parsed.success) call(parsed.data);
    else setFaults(Object.fromEntries(parsed.error.issues.map((issue) => [issue.path[0], issue.message])));
  }

  return {
    typed,
    faults,
    entry,
    link,
    clearMessages,
    type(field, text) {
      setTyped((before) => ({ ...before, [field]: text }));
      setFaults((before) => ({ ...before, [field]: undefined }));
    },
    submit: () => send(creating ? registerSchema : loginSchema, entry.mutate),
    askForLink: () => send(linkRequestSchema, ({ email }) => link.mutate(email)),
  };
}

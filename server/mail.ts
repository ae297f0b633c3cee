import { createTransport } from 'nodemailer';

import { LINK_LIFETIME_MINUTES, type LinkRequestReply } from '@/core/account/protocol';

import { Refusal } from './refusal';

/** One sign-in link, written for a browser and for the installed app. */
interface Link {
  readonly web: string;
  readonly app: string;
}

export interface LinkSender extends LinkRequestReply {
  readonly send: (email: string, link: Link) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export const terminalSender: LinkSender = {
  delivery: 'terminal',
  send: async (email, link) => console.log(`Sign-in link for ${email}: ${link.web}`),
};

function letter(link: Link): string {
  return [
    'Open this link to sign in to Shift Workout Planner:',
    link.web,
    'Or, on a phone that has the app:',
    link.app,
    `It works once, within ${LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ].join('\n\n');
}

export function smtpSender(url: string, from: string): LinkSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    send: async (email, link) => {
      try {
        await transport.sendMail({ from, to: email, subject: 'Your sign-in link', text: letter(link) });
      } catch (error) {
        console.error(`Could not send a sign-in link: ${(error as Error).message}`);
        throw new Refusal(
          'mail_unavailable',
          'The e-mail could not be sent. Check the address, or try again later.',
        );
      }
    },
  };
}

import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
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

/** For the whole exchange with the mail server. It ends well before the app stops waiting for an answer. */
const SMTP_DEADLINE_MS = 12_000;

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

export function smtpSender(url: string, from: string, deadlineMs = SMTP_DEADLINE_MS): LinkSender {
  return {
    delivery: 'email',
    async send(email, link) {
      // The library's own limits start afresh with each reply, so a slow server could hold it for far longer.
      const socket = new Socket();
      const transport = createTransport({ url, socket });
      const message = { from, to: email, subject: 'Your sign-in link', text: letter(link) };
      const deadline = sleep(deadlineMs, null, { ref: false }).then(() => {
        throw new Error('The mail server took too long.');
      });
      try {
        await Promise.race([transport.sendMail(message), deadline]);
      } catch (error) {
        socket.destroy();
        console.error(`Could not send a sign-in link: ${(error as Error).message}`);
        throw new Refusal(
          'mail_unavailable',
          'The e-mail could not be sent. Check the address, or try again later.',
        );
      }
    },
  };
}

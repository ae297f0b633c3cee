import type { FastifyInstance } from 'fastify';

import { PRIVACY_PAGE } from '@/core/account/protocol';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy and terms · Shift Workout Planner</title>
<style>
  body { max-width: 38rem; margin: auto; padding: 20px; background: #0a1628; color: #fff; font: 1rem/1.5 system-ui, sans-serif }
  h2 { margin-top: 2rem; font-size: 1.2rem; color: #2dd4bf }
</style>
<main>
<h1>Privacy and terms</h1>
<p>Shift Workout Planner has no adverts, analytics or trackers. It talks to this server and no other.</p>

<h2>Without an account</h2>
<p>Your plan and sessions are stored on your phone alone. None of it is sent here.</p>

<h2>With an account</h2>
<p>This server stores your e-mail address, a hash of your password, and your plan, sessions, notes, settings and
Premium status, so that your phones stay in step. Whoever runs the server can read all of it except the password.</p>
<p>To slow down password guessing, it keeps hashes of network and e-mail addresses for about 20 minutes. A sign-in
link passes through the server's mail service.</p>

<h2>Taking it out, and deleting it</h2>
<p>In Settings you can export everything for free. Delete account removes your data from this server at once, and
from your other phones when they next connect. Only a random number is kept, so that those phones can be told.
Backups made earlier hold a copy until whoever runs the server removes them.</p>

<h2>Terms</h2>
<p>The app suggests training. It is not medical advice: stop if something hurts. Premium takes no money in this
version, and nothing renews by itself.</p>
</main>
</html>`;

export function privacyRoute(app: FastifyInstance): void {
  app.get(PRIVACY_PAGE, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(PAGE),
  );
}

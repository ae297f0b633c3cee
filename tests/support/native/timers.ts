const started = new Set<NodeJS.Timeout>();

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    started.add(timer);
    return timer;
  };
}

/** A killed app's timers die with it. Left running, they would act on the next launch and keep Jest alive. */
export function stopTimers() {
  started.forEach((timer) => clearTimeout(timer));
  started.clear();
}

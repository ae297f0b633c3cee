import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useInsertionEffect, useState, type FunctionComponent, type ReactElement } from 'react';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

/** Swaps each `on…` prop for a function that never changes and calls the one last committed. */
function handlerRelay(): { commit(props: Props): void; steadied(props: Props): Props } {
  let committed: Props = {};
  const relays: Record<string, Handler> = {};
  const relay = (name: string): Handler =>
    (relays[name] ??= (...args) => (committed[name] as Handler)(...args));
  return {
    commit: (props) => void (committed = props),
    steadied: (props) =>
      Object.fromEntries(
        Object.entries(props).map(([name, value]) => [
          name,
          value && /^on[A-Z]/.test(name) ? relay(name) : value,
        ]),
      ),
  };
}

/**
 * Like `memo`, but equal data and fresh event handlers are no reason to render. The session screen is derived
 * anew on every tick and keystroke, and this confines the work to the parts that changed.
 */
export function steady<P extends object>(Component: FunctionComponent<P>): (props: P) => ReactElement {
  const Kept = memo(
    Component as FunctionComponent<Props>,
    (before, after) => replaceEqualDeep(before, after) === before,
  );
  return function Steady(props) {
    const [handlers] = useState(handlerRelay);
    useInsertionEffect(() => handlers.commit(props as Props));
    return <Kept {...handlers.steadied(props as Props)} />;
  };
}

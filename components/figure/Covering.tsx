import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';

const useOpenCount = create<number>(() => 0);
const Depth = createContext(0);

/** Marks a sheet or dialog, so that the figures under it can stop. */
export function Covering({ children }: { readonly children: ReactNode }): ReactElement {
  useEffect(() => {
    useOpenCount.setState((count) => count + 1, true);
    return () => useOpenCount.setState((count) => count - 1, true);
  }, []);
  return <Depth value={use(Depth) + 1}>{children}</Depth>;
}

export function useCovered(): boolean {
  const depth = use(Depth);
  return useOpenCount((count) => count > depth);
}

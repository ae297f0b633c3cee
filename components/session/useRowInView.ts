import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/constants/theme';

export interface RowInView {
  readonly scrollRef: RefObject<ScrollView | null>;
  /** For a view that holds all of the scrolling content. */
  readonly contentRef: RefObject<View | null>;
  readonly rowRef: RefObject<View | null>;
  /** For the view that holds the rows. As much of it is shown as can be without losing the row. */
  readonly tableRef: RefObject<View | null>;
  readonly onScroll: ScrollViewProps['onScroll'];
  readonly onLayout: ScrollViewProps['onLayout'];
}

/** Scrolls a row into view when `cue` changes and when the footer grows over it. With no cue it stays put. */
export function useRowInView(cue: string | undefined): RowInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const tableRef = useRef<View>(null);
  const view = useRef({ y: 0, height: Infinity });

  function reveal(): void {
    const content = contentRef.current;
    if (!content) return;
    tableRef.current?.measureLayout(content, (_left, tableTop, _width, tableHeight) => {
      const scrollTo = (rowTop: number): void => {
        const { y, height } = view.current;
        const wanted = Math.min(Math.max(y, tableTop + tableHeight + space.xs - height), rowTop - space.xs);
        if (wanted !== y) scrollRef.current?.scrollTo({ y: wanted, animated: false });
      };
      if (rowRef.current) rowRef.current.measureLayout(content, (_rowLeft, rowTop) => scrollTo(rowTop));
      else scrollTo(Infinity);
    });
  }

  useEffect(() => void (cue !== undefined && reveal()), [cue]);
  return {
    scrollRef,
    contentRef,
    rowRef,
    tableRef,
    onScroll: ({ nativeEvent }) => void (view.current.y = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const shrank = layout.height < view.current.height;
      view.current.height = layout.height;
      if (shrank && cue !== undefined) reveal();
    },
  };
}

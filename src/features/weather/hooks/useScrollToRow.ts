import { useCallback, useEffect, useRef, type ComponentProps, type Ref } from 'react';
import type { ScrollView, View } from 'react-native';
import type { ScrollBody } from '../../../shared/components';

interface ScrollToRow {
  rowRef: Ref<View>;
  scrollProps: ComponentProps<typeof ScrollBody>;
}

/** Scrolls the view at `rowRef` into view whenever `rowKey` or the scroll view's height changes. */
export function useScrollToRow(rowKey: string | undefined): ScrollToRow {
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const scrollToRow = useCallback(() => {
    const scrollView = scrollRef.current;
    rowRef.current?.measureInWindow((_rowLeft, rowTop, _rowWidth, rowHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        const overflowAbove = Math.max(top - rowTop, 0);
        const overflowBelow = Math.max(rowTop + rowHeight - (top + height), 0);
        if (overflowAbove > 0 || overflowBelow > 0) {
          const y = offsetRef.current + overflowBelow - overflowAbove;
          scrollView.scrollTo({ y, animated: false });
        }
      });
    });
  }, []);

  useEffect(scrollToRow, [scrollToRow, rowKey]);

  return {
    rowRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: scrollToRow,
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
    },
  };
}

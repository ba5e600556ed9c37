import { createContext, useCallback, useRef } from 'react';
import type { FlatList, NativeScrollEvent, View } from 'react-native';

const ROW_HEIGHT = 60;

export const RevealContext = createContext((_view: View | null) => {});

/** `reveal` scrolls the list just far enough that a view in it clears the bottom of `frame`. */
export function useReveal<Item>() {
  const list = useRef<FlatList<Item>>(null);
  const frame = useRef<View>(null);
  const offset = useRef(0);
  const reveal = useCallback((view: View | null) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view?.measureInWindow((_left, top, _across, height) => {
        const hidden = top + height - frameTop - frameHeight;
        // One that is far below was drawn ahead of the scroll, and not opened just now.
        if (hidden > 0 && hidden < height + ROW_HEIGHT)
          list.current?.scrollToOffset({ offset: offset.current + hidden });
      }),
    );
  }, []);
  const onScroll = ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  };
  return { list, frame, onScroll, reveal };
}

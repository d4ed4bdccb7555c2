import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** Also reveals the hint or error below the input. */
const BOTTOM_MARGIN = 48;

interface RevealProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns props for a `ScrollView`. `Screen` shrinks it for the keyboard, and
 * iOS then leaves the focused input below its lower edge.
 */
export function useRevealFocusedInput(): RevealProps {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = ref.current?.getNativeScrollRef();
      if (!input || !viewport) {
        return;
      }
      viewport.measureInWindow((_x, _y, _width, viewportHeight) =>
        // `top` ignores the scroll offset. The measurement fails for an input outside this view.
        input.measureLayout(viewport, (_left, top, _inputWidth, height) => {
          const minOffset = top + height + BOTTOM_MARGIN - viewportHeight;
          if (minOffset > scrollOffset.current) {
            ref.current?.scrollTo({ y: minOffset });
          }
        }),
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}

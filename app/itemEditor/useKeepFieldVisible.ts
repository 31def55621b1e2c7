import { useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export interface KeepFieldVisible {
  pageProps: { ref: RefObject<ComponentRef<typeof ScrollView> | null>; onLayout: () => void };
  /** For the direct child of the page that contains the field. */
  onSectionLayout: (event: LayoutChangeEvent) => void;
  fieldProps: { onFocus: () => void; onBlur: () => void };
}

/** Scrolls the field's section to the top of the page on focus, and on each layout while focused. */
export function useKeepFieldVisible(): KeepFieldVisible {
  const pageRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const sectionTop = useRef(0);
  const isFocused = useRef(false);

  function revealField(): void {
    if (isFocused.current) pageRef.current?.scrollTo({ y: sectionTop.current });
  }

  return {
    pageProps: { ref: pageRef, onLayout: revealField },
    onSectionLayout(event) {
      sectionTop.current = event.nativeEvent.layout.y;
      revealField();
    },
    fieldProps: {
      onFocus() {
        isFocused.current = true;
        revealField();
      },
      onBlur() {
        isFocused.current = false;
      },
    },
  };
}

import { createContext, use, type ReactNode } from 'react';

export interface Overlays {
  /** Shows `render`'s sheet above the app. `onClose` runs once, however the sheet is closed. */
  open: (render: (close: () => void) => ReactNode, onClose?: () => void) => void;
  closeAll: () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('OverlayContext has no provider; render this inside <App>.');
  return overlays;
}

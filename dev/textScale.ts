import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** A browser has no system text size, so this enlarges the app's text styles as a phone would. */
export function applyTextScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  for (const rule of sheet?.cssRules ?? []) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of SCALED_PROPERTIES) {
      const pixels = parseFloat(rule.style.getPropertyValue(property));
      if (pixels > 0) rule.style.setProperty(property, `${pixels * fontScale}px`);
    }
  }
}

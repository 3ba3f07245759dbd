import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. From the next resize, this reports the root element's
 * `data-font-scale` instead, so that screenshots show the layouts that a phone uses for enlarged text.
 */
export function simulateFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}

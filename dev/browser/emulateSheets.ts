import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { navigationRef } from '../../src/navigation/navigationRef';
import './sheets.css';

const BACKDROP_SELECTOR = "div:has(> div > div > div > [data-testid='sheet-grabber'])";

/** The browser's stack draws a form sheet as a full screen; sheets.css draws it at its first detent. */
export function emulateSheets(): void {
  navigationRef.addListener('options', ({ data }) => {
    const { sheetAllowedDetents }: NativeStackNavigationOptions = data.options;
    if (!Array.isArray(sheetAllowedDetents)) return;
    document.body.style.setProperty('--sheet-detent', String(sheetAllowedDetents[0]));
  });
  document.addEventListener('click', ({ target }) => {
    if (target instanceof Element && target.matches(BACKDROP_SELECTOR)) navigationRef.goBack();
  });
}

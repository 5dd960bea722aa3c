import { Appearance } from 'react-native';

export const appearance = {
  /** Sets the scheme of keyboards, dialogs and share sheets: `light`, `dark` or `system`. */
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};

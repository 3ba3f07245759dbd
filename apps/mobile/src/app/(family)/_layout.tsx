export { FamilyLayout as default } from '../../navigation/family-layout';

// A screen that is opened by a link has the tabs beneath it, so its back button leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export { ScreenStack as default } from '../../navigation/screen-stack';

export const unstable_settings = { anchor: 'index' };

import type { TextFieldProps } from '../../design/text-field';

/** The texts and keyboard settings of the display name field, in every form that has one. */
export const DISPLAY_NAME_INPUT_PROPS = {
  label: 'Your name',
  hint: 'What your family calls you, such as Mum or Linh.',
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

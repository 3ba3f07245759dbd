import { useTextSpace } from '../design/use-text-space';

const ZERO_WIDTH_SPACE = '\u200B';

/** Where a line holds only a few words, the formatted address wraps before its "@" instead of inside a word. */
export function useEmailFormatter(): (emailAddress: string) => string {
  const { isNarrow } = useTextSpace();
  return (emailAddress) => (isNarrow ? emailAddress.replace('@', `${ZERO_WIDTH_SPACE}@`) : emailAddress);
}

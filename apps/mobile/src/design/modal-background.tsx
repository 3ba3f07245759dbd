import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from TalkBack while one of them has opened a modal, because Android ignores `aria-modal`. */
export function ModalBackground({ children }: { children: ReactNode }): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    // Without `collapsable`, a change of `importantForAccessibility` would move `children` to another native parent.
    <View
      collapsable={false}
      importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      <SetModalCountContext value={setModalCount}>{children}</SetModalCountContext>
    </View>
  );
}

/** Hides the enclosing `ModalBackground`, if there is one, while the component is mounted. */
export function useHideModalBackground(): void {
  const setModalCount = use(SetModalCountContext);
  useEffect(() => {
    setModalCount?.((modalCount) => modalCount + 1);
    return () => setModalCount?.((modalCount) => modalCount - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({ background: { flex: 1 } });

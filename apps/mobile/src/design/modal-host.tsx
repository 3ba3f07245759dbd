import { Portal, PortalHost } from '@gorhom/portal';
import {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type HostName = 'sheets' | 'sos' | 'call';
type ModalCountSetters = Partial<Record<HostName, Dispatch<SetStateAction<number>>>>;

const ModalCountSettersContext = createContext<ModalCountSetters>({});

/**
 * Shows the portals with `hostName=name` above `children`. While one of them is a `ModalPortal`, it hides `children`
 * from screen readers, because Android ignores `aria-modal`.
 */
export function ModalHost({ name, children }: { name: HostName; children: ReactNode }): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  const outerSetters = use(ModalCountSettersContext);
  const setters = useMemo(() => ({ ...outerSetters, [name]: setModalCount }), [outerSetters, name]);
  return (
    <ModalCountSettersContext value={setters}>
      {/* Without `collapsable`, a change of `aria-hidden` would move `children` to another native parent. */}
      <View collapsable={false} aria-hidden={modalCount > 0} style={styles.background}>
        {children}
      </View>
      <PortalHost name={name} />
    </ModalCountSettersContext>
  );
}

/** While it is mounted, shows `children` in the enclosing `ModalHost` with `name=hostName`. */
export function ModalPortal({ hostName, children }: { hostName: HostName; children: ReactNode }): ReactNode {
  const portalId = useId();
  const setModalCount = use(ModalCountSettersContext)[hostName];
  useEffect(() => {
    setModalCount?.((modalCount) => modalCount + 1);
    return () => setModalCount?.((modalCount) => modalCount - 1);
  }, [setModalCount]);
  // The host renders its portals' children as one array, in which each needs a key of its own.
  return (
    <Portal hostName={hostName}>
      <Fragment key={portalId}>{children}</Fragment>
    </Portal>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });

import { screen } from '@testing-library/react-native/pure';

type HostProps = Record<string, unknown>;

/** An element of `screen.toJSON()`. */
interface HostElement {
  type: string;
  props: HostProps;
  children: HostNode[] | null;
}

type HostNode = HostElement | string;

/** The platform gives these elements their role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

/** `Pressable` and the `Touchable` components set `onClick` on their host element. */
const HANDLER_PROPS = ['onClick', 'onResponderRelease', 'onAccessibilityAction'];

const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'combobox', 'link', 'radio', 'slider', 'switch', 'tab'];

function getRole({ role, accessibilityRole }: HostProps) {
  const explicitRole = (role ?? accessibilityRole) as string | undefined;
  return explicitRole === 'none' || explicitRole === 'presentation' ? undefined : explicitRole;
}

function getExplicitLabel(props: HostProps) {
  return String(props['aria-label'] ?? props.accessibilityLabel ?? '').trim();
}

function getTextContent(node: HostNode): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(getTextContent).join('');
}

/** Without an explicit label, a screen reader announces the element's text. */
function getLabel(element: HostElement) {
  return getExplicitLabel(element.props) || getTextContent(element).trim();
}

function isControl({ type, props }: HostElement) {
  return (
    NATIVE_CONTROL_TYPES.includes(type) ||
    (type === 'Text' && (props.onPress ?? props.onLongPress) !== undefined) ||
    HANDLER_PROPS.some((name) => props[name] !== undefined) ||
    CONTROL_ROLES.includes(getRole(props) ?? '')
  );
}

function listControls(node: HostNode | null): HostElement[] {
  if (node === null || typeof node === 'string') return [];
  const descendantControls = (node.children ?? []).flatMap(listControls);
  return isControl(node) ? [node, ...descendantControls] : descendantControls;
}

/** Throws if a rendered button, switch, input, slider or other element with a touch handler lacks a role or a label. */
export function assertAccessibleControls() {
  if (screen.isDetached) return;
  for (const control of [screen.toJSON()].flat().flatMap(listControls)) {
    const role = NATIVE_CONTROL_TYPES.includes(control.type) ? control.type : getRole(control.props);
    const label = getLabel(control);
    if (!role) throw new Error(`Control has no role: type=${control.type}, label="${label}"`);
    if (!label) throw new Error(`Control has no label: type=${control.type}, role=${role}`);
  }
}

function hasRoleAndLabel({ type, props }: { type: unknown; props: HostProps }) {
  return (
    typeof type === 'string' && getRole(props) !== undefined && (type === 'Text' || getExplicitLabel(props) !== '')
  );
}

/**
 * Throws if a `GestureDetector` contains no element with a role and a label. A gesture leaves no trace on its host
 * element, so this searches the component tree, which is slower.
 */
export function assertAccessibleGestureTargets() {
  if (screen.isDetached) return;
  for (const detector of screen.UNSAFE_root.findAll(({ type }) => type?.name === 'GestureDetector')) {
    if (detector.findAll(hasRoleAndLabel, { deep: false }).length === 0) {
      throw new Error(`Gesture target has no role and label: component=${detector.parent?.type.name}`);
    }
  }
}

import type { screen } from '@testing-library/react-native';

/**
 * Returns a function that counts the elements below `root` that have rendered since this call.
 * React gives an element a new props object at each render of its owner.
 */
export function trackRenders(root: typeof screen.root) {
  const listProps = () => root.findAll((element) => element !== root).map((element) => element.props);
  const initialProps = new Set(listProps());
  return () => listProps().filter((props) => !initialProps.has(props)).length;
}

/** Returns a function that tells whether `element` itself, and not only a descendant, has rendered since this call. */
export function trackOwnRender(element: typeof screen.root) {
  const getOutputProps = () => element.children[0].props;
  const initialProps = getOutputProps();
  return () => getOutputProps() !== initialProps;
}

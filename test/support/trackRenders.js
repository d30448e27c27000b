import { screen } from '@testing-library/react-native';

function getElementName({ props, type }) {
  return props.accessibilityLabel ?? props['aria-label'] ?? type.displayName ?? type.name ?? type;
}

/**
 * Returns a function that names the outermost elements whose props React has replaced since this
 * call. A component that renders again gives new props to the element that it returns.
 */
export function trackRenders() {
  const getElements = () => screen.root.findAll(() => true);
  const initialProps = new Set(getElements().map((element) => element.props));
  const hasNewProps = (element) => element !== null && !initialProps.has(element.props);
  const hasRenderedAncestor = ({ parent }) =>
    parent !== screen.root && (hasNewProps(parent) || hasRenderedAncestor(parent));

  return () =>
    getElements()
      .filter((element) => hasNewProps(element) && !hasRenderedAncestor(element))
      .map(getElementName);
}

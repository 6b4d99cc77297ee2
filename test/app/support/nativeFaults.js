import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

function faultsIn(node, parentType) {
  if (typeof node === 'string') {
    return parentType === 'Text' ? [] : [`“${node}” is in ${parentType}, outside Text`];
  }
  const { type, props, children } = node;
  const webStyles = Object.keys(StyleSheet.flatten(props.style) ?? {}).filter(
    (name) => !(name in NATIVE_STYLES),
  );
  return [
    ...(/^[a-z]/.test(type) ? [`<${type}> is HTML`] : []),
    ...webStyles.map((name) => `${type} has the style ${name}`),
    ...(children ?? []).flatMap((child) => faultsIn(child, type)),
  ];
}

/** What on the screen a browser and the test renderer accept, but a phone doesn't. */
export const nativeFaults = () => [screen.toJSON() ?? []].flat().flatMap((root) => faultsIn(root));

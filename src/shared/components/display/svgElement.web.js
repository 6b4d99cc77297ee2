// A browser draws SVG itself, so the first screen needn't wait for react-native-svg.
export const svgElement = (tag) => tag;

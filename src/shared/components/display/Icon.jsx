import { createElement, memo } from 'react';
import { sizes } from '../../theme';
import { svgElement } from './svgElement';

const Svg = svgElement('svg');

/** Draws an `icon` from `@lucide/icons`. It is decoration, so whatever holds it has the label. */
export const Icon = memo(function Icon({
  icon,
  color,
  size = sizes.icon,
  strokeWidth = 2,
  fill = 'none',
}) {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill={fill}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {icon.node.map(([tag, attributes]) => createElement(svgElement(tag), attributes))}
    </Svg>
  );
});

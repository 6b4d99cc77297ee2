import { box, disc, line, shape } from '../../art/shapes.js';
import { oval, put } from './arranging.js';

const SHADOW = '#1A0F1440';
const CHINA = { face: '#FAF5F7', well: '#F1E8EA', edge: '#E2D5DA' };
const STEEL = '#E4DCE6';

export const GLAZES = { white: CHINA.face, blue: '#4F6FA8', teal: '#3F8C88', ink: '#33293D' };

const shadowed = (radius, ...parts) => disc([5, 7], radius, SHADOW) + parts.join('');

export const plate = shadowed(
  130,
  disc([0, 0], 130, CHINA.face),
  disc([0, 0], 105, CHINA.edge),
  disc([1.5, 2], 103, CHINA.well),
);

export const bowl = (filling, glaze = GLAZES.white) =>
  shadowed(
    126,
    disc([0, 0], 126, glaze),
    disc([0, 0], 116, '#1A0F1422'),
    disc([0, 0], 107, filling),
  );

export const skillet = (filling = '#3A333F') =>
  put(box([110, -13], [130, 26], 13, '#241D29') + oval(9, 5, '#4A4252', 220), 0, 0, 32) +
  shadowed(
    130,
    disc([0, 0], 130, '#241D29'),
    disc([0, 0], 121, '#4A4252'),
    disc([0, 0], 114, filling),
  );

const tray = (corner, rim, face) =>
  box([-143, -113], [296, 240], corner, SHADOW) +
  box([-148, -120], [296, 240], corner, rim) +
  box([-138, -110], [276, 220], corner - 8, face);

export const sheetPan = tray(18, '#A9A3B0', '#EFE2CC');

export const board =
  tray(30, '#8F5E38', '#A87147') +
  line('M-120,-84 H-20 M30,-96 H110 M-110,92 H-30 M40,84 H120 M-128,10 H-96', '#8F5E38', 2);

export const spoon =
  line('M0,-30 V84', STEEL, 7) + oval(13, 20, STEEL, 0, -50) + oval(8, 14, '#CFC4D3', 1, -49);

export const fork =
  line('M0,-30 V84', STEEL, 7) +
  shape('M-11,-52 H11 Q11,-28 0,-26 Q-11,-28 -11,-52Z', STEEL) +
  line('M-9.4,-76 V-50 M-3.1,-76 V-50 M3.1,-76 V-50 M9.4,-76 V-50', STEEL, 3.2);

export const chopsticks = line('M-7,-95 L-3,95 M9,-95 L5,95', '#EBD3BC', 5);

/** A glass from the side, with its filling up to the brim. */
export const glass = (filling, foam) =>
  oval(62, 11, SHADOW, 6, 112) +
  line('M8,-40 L30,-122 L56,-130', '#FF7A85', 8) +
  shape('M-62,-88 H62 L50,100 Q49,114 34,114 H-34 Q-49,114 -50,100Z', '#FFFFFF55') +
  shape('M-55,-70 H55 L44,94 Q43,104 32,104 H-32 Q-43,104 -44,94Z', filling) +
  oval(55, 11, foam, 0, -70) +
  line('M-42,-44 L-34,78', '#FFFFFF66', 6);

/** The table, with a striped cloth across one corner, in colors like the studio's ROOMS. */
export const table = ({ trim, arch, mat }) =>
  box([-200, -150], [400, 300], 0, trim) +
  put(
    box([-110, -130], [220, 260], 4, arch) + line('M-110,-112 H110 M-110,-102 H110', `${mat}99`, 3),
    -120,
    70,
    -24,
  );

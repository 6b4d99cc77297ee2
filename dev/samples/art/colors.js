export const NEAR = { skin: '#E3A983', leggings: '#30213C', shoe: '#FAF5F7', metal: '#EFE5F4' };
export const FAR = { skin: '#C68A67', leggings: '#1E1427', shoe: '#D3C7D2', metal: '#C2B3C9' };

export const TORSO_SKIN = '#D99D78';
export const TOP = '#FAF5F7';
export const WAISTBAND = '#443154';
export const HAIR = '#2B1613';
export const LIPS = '#A8504C';
export const BAND = '#FFDD57';
export const WOOD = '#EBD3BC';

/** Each is one of the app's day colors, with its shades toward the background. */
export const ROOMS = {
  rose: { mat: '#FF7A85', arch: '#A85560', trim: '#874751', wall: '#693B45', floor: '#34212A' },
  violet: { mat: '#B79CFF', arch: '#7E6AAC', trim: '#66568A', wall: '#50446B', floor: '#2A2438' },
  amber: { mat: '#FFB86B', arch: '#9F7048', trim: '#855F43', wall: '#684D3D', floor: '#342827' },
  mint: { mat: '#6FD8B5', arch: '#528E7D', trim: '#477267', wall: '#3B5854', floor: '#232D2F' },
};

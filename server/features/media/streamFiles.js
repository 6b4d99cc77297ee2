import { itemOf } from '../../services/mediaLinks.js';

// A converted video is a folder that holds these files and a subfolder for each rung of its ladder.
// A class names the plain MP4 in it, just as it names a light video.
export const PLAIN_VIDEO = 'video.mp4';
export const FULL_PLAYLIST = 'master.m3u8';
export const LIGHT_PLAYLIST = 'light.m3u8';

export const convertedKey = (hash) => `videos/${hash}.hls/${PLAIN_VIDEO}`;

export const isConverted = (videoKey) => videoKey !== itemOf(videoKey);

/** The key of one of a video's playlists, or null if the video was stored as it came. */
export const playlistOf = (videoKey, name) =>
  isConverted(videoKey) ? `${itemOf(videoKey)}/${name}` : null;

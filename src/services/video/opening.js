// The first seconds of the class that she is reading about, fetched before she taps Play.
// There is one at a time. A phone keeps it in a player that has no view yet.
import { useReleasingSharedObject } from 'expo-modules-core';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

const OPENING_SEC = 6;

const openedUris = new WeakMap();
let opening = null;

export function videoSourceOf({ uri, isStream, captionedUri }) {
  if (captionedUri && Platform.OS === 'ios') return { uri: captionedUri, contentType: 'hls' };
  return { uri, contentType: isStream ? 'hls' : 'auto' };
}

export function dropOpening() {
  opening?.player.release();
  opening = null;
}

export async function fetchOpening({ classId, startSec, ...media }) {
  if (opening?.uri === media.uri && opening.startSec === startSec) return;
  dropOpening();
  const player = createVideoPlayer(videoSourceOf(media));
  player.audioMixingMode = 'mixWithOthers';
  player.bufferOptions = { preferredForwardBufferDuration: OPENING_SEC };
  player.currentTime = startSec;
  openedUris.set(player, media.uri);
  opening = { classId, uri: media.uri, startSec, player };
}

function takePlayer(classId) {
  if (!classId || opening?.classId !== classId) dropOpening();
  const player = opening?.player ?? createVideoPlayer(null);
  opening = null;
  return player;
}

/** The player that holds this class's opening, or a new one. It is released when the component unmounts. */
export const usePlayerFor = (classId) => useReleasingSharedObject(() => takePlayer(classId), []);

/** Whether `player` came with `uri` already in it. That is true once, so that a retry loads afresh. */
export function cameWith(player, uri) {
  const openedUri = openedUris.get(player);
  openedUris.delete(player);
  return openedUri === uri && player.status !== 'error';
}

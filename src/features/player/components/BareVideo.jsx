import { VideoView } from 'expo-video';

/** A video's picture, without the controls and buttons that the system would put on it. */
export function BareVideo(props) {
  return (
    <VideoView
      nativeControls={false}
      playsInline
      // On Android, only this kind of surface can be cropped or overlap another video.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      {...props}
    />
  );
}

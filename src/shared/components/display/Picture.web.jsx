import { StyleSheet, View } from 'react-native';
import { usePictureRetry } from '../../hooks/usePictureRetry';
import { colors } from '../../theme';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export function Picture({ uri, label = '', style }) {
  // Offline, a plain frame looks better than the browser's broken-image mark.
  const { source, onError } = usePictureRetry(uri);
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <img
          src={source}
          alt={label}
          loading="lazy"
          decoding="async"
          style={COVER}
          onError={onError}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.raised, overflow: 'hidden' },
});

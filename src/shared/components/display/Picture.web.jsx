import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export function Picture({ uri, label = '', style }) {
  // Offline, a plain frame looks better than the browser's broken-image mark.
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <img
          src={uri}
          alt={label}
          loading="lazy"
          decoding="async"
          style={COVER}
          onError={() => setFailedUri(uri)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.raised, overflow: 'hidden' },
});

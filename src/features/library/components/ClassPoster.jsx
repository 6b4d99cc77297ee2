import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useClassPicture } from '@/features/downloads/hooks/useClassPicture';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { Picture } from '@/shared/components/display/Picture';
import { colors, radius, spacing } from '@/shared/theme';

export function ClassPoster({ lesson, locked, onPress }) {
  return (
    <Tappable label={`${locked ? 'Unlock' : 'Watch'} ${lesson.title}`} onPress={onPress}>
      <Picture uri={useClassPicture(lesson)} style={styles.picture} />
      <View style={styles.corner}>
        <Disc icon={locked ? Lock : Play} color={colors.text} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.lg },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});

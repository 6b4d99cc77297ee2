import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, colors, radius, sizes, spacing } from '@/shared/theme';

/**
 * The video above her guide when upright, and beside it when sideways. `isFilled` gives it all the room.
 * Every part keeps its place in the tree, so turning the phone restarts neither the video nor a cast.
 */
export function PlayerLayout({
  isFilled,
  header,
  stage,
  caption,
  scrubBar,
  guide,
  controls,
  finishButton,
  children,
}) {
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const { isShort } = useFormFactor();
  const hiddenIfFilled = isFilled && styles.hidden;
  return (
    <SafeAreaView
      edges={['top', 'right', 'bottom']}
      style={[styles.screen, isSideways && styles.sideways]}
    >
      <View style={(isSideways || isFilled) && arrange.fill}>
        <View style={[styles.header, hiddenIfFilled]}>
          {header}
          {isShort && finishButton}
        </View>
        <View style={isSideways || isFilled ? arrange.fill : styles.widescreen}>
          {stage}
          {isFilled && caption && <View style={styles.caption}>{caption}</View>}
        </View>
        <View style={[styles.scrubBar, hiddenIfFilled]}>{scrubBar}</View>
      </View>
      <View style={[isSideways ? styles.sidePanel : arrange.fill, hiddenIfFilled]}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.guide, isSideways && styles.centered]}
        >
          {guide}
        </ScrollView>
        <View style={styles.controls}>
          {controls}
          {!isShort && finishButton}
        </View>
      </View>
      {isFilled && <StatusBar hidden />}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  sideways: { flexDirection: 'row' },
  hidden: { display: 'none' },
  header: { ...arrange.row, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  widescreen: { aspectRatio: 16 / 9 },
  caption: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: 260,
    padding: sizes.rowGap,
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
  scrubBar: { paddingHorizontal: spacing.md },
  sidePanel: { width: '36%', minWidth: 344, paddingTop: spacing.sm },
  guide: { gap: spacing.sm, paddingHorizontal: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  controls: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: sizes.rowGap,
  },
});

import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { arrange, colors, radius, spacing } from '@/shared/theme';

/**
 * The picture above her guide when upright, beside it when sideways, and alone in full screen.
 * The header and the stage keep their place in the tree, so turning the phone restarts neither the video nor a cast.
 *
 * @param props.size - From `playerSize`.
 */
export function PlayerLayout({ size, header, stage, scrubBar, guide, next, transport, children }) {
  const { isSideways, isFilled, stageHeight, panelWidth, scale, gap } = size;
  const isBeside = isSideways && !isFilled;
  const margins = { paddingHorizontal: isSideways ? spacing.md * scale : spacing.md };
  const controls = <View style={styles.transport}>{transport}</View>;
  return (
    <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.screen}>
      <View style={[styles.header, isFilled && styles.hidden]}>{header}</View>
      <View style={[arrange.fill, isSideways && styles.sideways]}>
        <View style={!stageHeight && arrange.fill}>
          <View
            style={[
              stageHeight ? { height: stageHeight } : arrange.fill,
              isBeside && styles.framed,
            ]}
          >
            {stage}
          </View>
          {!isFilled && <View style={isBeside ? styles.underFrame : styles.inset}>{scrubBar}</View>}
          {isBeside && controls}
        </View>
        {!isFilled && (
          <View style={isSideways ? { width: panelWidth } : arrange.fill}>
            <View
              style={[
                arrange.fill,
                { gap, paddingTop: gap - spacing.sm },
                isSideways && styles.centered,
              ]}
            >
              {/* With large text or long names this scrolls, and her next move stays in view. */}
              <ScrollView
                tabIndex={0}
                style={styles.shrinking}
                contentContainerStyle={[margins, { gap }]}
              >
                {guide}
              </ScrollView>
              <View style={margins}>{next}</View>
            </View>
            {!isSideways && controls}
          </View>
        )}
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
  header: { ...arrange.row, paddingHorizontal: spacing.md, paddingVertical: 6 },
  framed: { marginLeft: spacing.md, overflow: 'hidden', borderRadius: radius.lg },
  underFrame: { paddingLeft: spacing.md },
  inset: { paddingHorizontal: spacing.md },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  centered: { justifyContent: 'center', paddingBottom: spacing.sm },
  transport: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

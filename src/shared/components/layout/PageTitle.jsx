import ChevronLeft from '@lucide/icons/icons/chevron-left';
import { StyleSheet, Text, View } from 'react-native';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useGoBack } from '../../hooks/useGoBack';
import { arrange, spacing, text } from '../../theme';
import { RoundButton } from '../controls/RoundButton';

function BackButton() {
  return <RoundButton icon={ChevronLeft} label="Back" onPress={useGoBack()} />;
}

/**
 * A screen's one large title under its small capital line.
 *
 * @param {boolean|'phone'} [props.back] - Puts Back above it. A screen in the side rail needs that only on a phone.
 */
export function PageTitle({ eyebrow, title, intro, back, actions }) {
  const { isPhone } = useFormFactor();
  const hasBack = back === 'phone' ? isPhone : back;
  const buttons = <View style={arrange.row}>{actions}</View>;
  return (
    <View style={arrange.stack}>
      {hasBack && (
        <View style={arrange.spread}>
          <BackButton />
          {buttons}
        </View>
      )}
      {Boolean(title) && (
        <View style={arrange.spread}>
          <View style={styles.words}>
            {Boolean(eyebrow) && <Text style={text.eyebrow}>{eyebrow}</Text>}
            <Text role="heading" aria-level={1} style={text.title}>
              {title}
            </Text>
          </View>
          {!hasBack && actions && buttons}
        </View>
      )}
      {Boolean(intro) && <Text style={styles.intro}>{intro}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, gap: 2 },
  intro: { ...text.secondary, marginTop: -spacing.xs, marginBottom: spacing.xs },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, Text, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { arrange, text } from '../../theme';
import { RoundButton } from '../controls/RoundButton';

function BackButton() {
  return <RoundButton icon={ChevronLeft} label="Back" onPress={useGoBack()} />;
}

/** A screen's one large title under its small capital line, with Back above it if `back` is set. */
export function PageTitle({ eyebrow, title, intro, back, actions }) {
  const buttons = <View style={arrange.row}>{actions}</View>;
  return (
    <View style={arrange.stack}>
      {back && (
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
          {!back && actions && buttons}
        </View>
      )}
      {Boolean(intro) && <Text style={text.secondary}>{intro}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, gap: 2 },
});

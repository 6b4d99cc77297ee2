import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { arrange, colors, inputColors, sizes, spacing, surfaces, text } from '../../theme';
import { Tappable } from '../controls/Tappable';

const MAX_QUERY_LENGTH = 80;

export function SearchField({ label, value, onChange }) {
  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputColors}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={sizes.icon} color={colors.textSecondary} />
      </View>
      {value !== '' && (
        <Tappable label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <X size={sizes.icon} color={colors.text} />
        </Tappable>
      )}
    </View>
  );
}

const end = { ...arrange.center, position: 'absolute', top: 0, bottom: 0, width: spacing.xxl };

const styles = StyleSheet.create({
  input: {
    ...surfaces.field,
    ...text.input,
    backgroundColor: colors.surface,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  icon: { ...end, left: 0, pointerEvents: 'none' },
  clear: { ...end, right: 0 },
});

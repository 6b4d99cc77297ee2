import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { arrange, colors, inputColors, spacing, surfaces, text } from '../../theme';
import { Icon } from '../display/Icon';
import { FieldButton } from './FieldButton';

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
        <Icon icon={Search} color={colors.textSecondary} />
      </View>
      {value !== '' && <FieldButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...surfaces.field,
    ...text.input,
    backgroundColor: colors.surface,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  icon: {
    ...arrange.center,
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.xxl,
    left: 0,
    pointerEvents: 'none',
  },
});

import { formatQuantity } from '@fourte/rules/nutrition/quantities';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { arrange, text } from '@/shared/theme';

export function IngredientList({ ingredients }) {
  return (
    <Section title="Ingredients">
      <Card role="list">
        {ingredients.map((ingredient, index) => (
          <View key={index} role="listitem" style={arrange.row}>
            <Text style={styles.name}>{ingredient.name}</Text>
            <Text style={styles.quantity}>{formatQuantity(ingredient)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { ...text.body, ...arrange.fill },
  quantity: { ...text.label, maxWidth: '50%' },
});

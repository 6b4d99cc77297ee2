import { describeOffer } from '@fourte/rules/plans/purchases';
import { Text, View } from 'react-native';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { paywallCopy } from '@/shared/copy/paywall';
import { arrange, text } from '@/shared/theme';

export function PlanChoice({ products, chosen, onChoose }) {
  if (products.length === 0) return <EmptyCard {...paywallCopy.noProducts} />;
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={arrange.stack}>
        {products.map((product) => (
          <OptionRow
            key={product.id}
            title={product.title}
            detail={describeOffer(product).cost}
            selected={product === chosen}
            onPress={() => onChoose(product.id)}
          />
        ))}
      </View>
      <Text style={text.caption}>
        Cancel a subscription in your store account, at least a day before it renews or your trial
        ends.
      </Text>
    </>
  );
}

import { describeOffer } from '@fourte/rules/plans/purchases';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { LegalLinks } from '@/shared/components/plans/LegalLinks';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { paywallCopy } from '@/shared/copy/paywall';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useServices } from '@/shared/state/useServices';
import { arrange, spacing, text } from '@/shared/theme';
import { CheckoutButton } from '../components/CheckoutButton';
import { PlanBenefits } from '../components/PlanBenefits';
import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';

const findChosen = (products, chosenId) =>
  products.find(({ id }) => id === chosenId) ??
  products.find(({ source }) => source === 'subscription') ??
  products[0];

function PlanChoice({ products, chosen, onChoose }) {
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

export function PaywallScreen({ navigation }) {
  const { isPhone } = useFormFactor();
  const { billing } = useServices();
  const { entitlement, entitled } = useEntitlement();
  const close = useGoBack();
  const checkout = useCheckout(() => navigation.isFocused() && close());
  const productsQuery = useProducts();
  const [chosenId, setChosenId] = useState(null);

  const chosen = findChosen(productsQuery.data ?? [], chosenId);
  const isAllSet = entitled && !checkout.busy;
  const isSelling = Boolean(billing) && !isAllSet;
  const mainButton = isSelling && <CheckoutButton checkout={checkout} product={chosen} />;
  const closeButton = <RoundButton icon={X} label="Close" onPress={close} />;

  const pitch = (
    <>
      <View style={styles.top}>
        <View style={arrange.fill}>
          <PageTitle
            eyebrow="Fourte membership"
            title="Get stronger in less time"
            intro={entitlement?.productId && !entitlement.active && paywallCopy.ended}
          />
        </View>
        {isPhone && closeButton}
      </View>
      <PlanBenefits />
    </>
  );
  const offer = (
    <>
      {isAllSet && <EmptyCard icon={BadgeCheck} {...paywallCopy.allSet} />}
      {!isAllSet && !billing && <EmptyCard icon={Store} {...paywallCopy.noStore} />}
      {isSelling && (
        <Loaded query={productsQuery}>
          {(products) => <PlanChoice products={products} chosen={chosen} onChoose={setChosenId} />}
        </Loaded>
      )}
      {!isPhone && mainButton}
      <LegalLinks>
        {isSelling && <Button variant="quiet" label="Restore" onPress={checkout.restore} />}
      </LegalLinks>
    </>
  );

  return (
    <Page width="page" footer={isPhone && mainButton}>
      {!isPhone && <View style={styles.corner}>{closeButton}</View>}
      <View style={!isPhone && styles.middle}>
        <Columns first={pitch} second={offer} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.md },
  corner: { alignItems: 'flex-end' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});

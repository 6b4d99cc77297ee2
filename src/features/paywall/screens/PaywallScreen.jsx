import { describeOffer, productsOnOffer } from '@fourte/rules/plans/purchases';
import BadgeCheck from '@lucide/icons/icons/badge-check';
import Store from '@lucide/icons/icons/store';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { Linking, Platform, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { LegalLinks } from '@/shared/components/plans/LegalLinks';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { paywallCopy } from '@/shared/copy/paywall';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useContact } from '@/shared/state/useContact';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useServices } from '@/shared/state/useServices';
import { arrange, spacing, text } from '@/shared/theme';
import { CheckoutButton } from '../components/CheckoutButton';
import { ContactRow } from '../components/ContactRow';
import { PlanBenefits } from '../components/PlanBenefits';
import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';

const isSubscription = ({ source }) => source === 'subscription';

const findChosen = (products, chosenId) =>
  products.find(({ id }) => id === chosenId) ?? products.find(isSubscription) ?? products[0];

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
      {products.some(isSubscription) && (
        <Text style={text.caption}>
          Cancel a subscription in your store account, at least a day before it renews or your trial
          ends.
        </Text>
      )}
    </>
  );
}

/** The phone stores forbid a link to buy elsewhere, so only a browser gets one. */
function WithoutStore() {
  const { joinUrl } = useContact();
  const card =
    joinUrl && Platform.OS === 'web'
      ? {
          ...paywallCopy.soldElsewhere,
          action: { label: 'See plans and prices', onPress: () => Linking.openURL(joinUrl) },
        }
      : paywallCopy.noStore;
  return <EmptyCard icon={Store} {...card} />;
}

export function PaywallScreen({ navigation, route }) {
  const isChangingPlan = route.name === 'ChangePlan';
  const { isPhone } = useFormFactor();
  const { billing } = useServices();
  const { entitlement, entitled } = useEntitlement();
  const close = useGoBack();
  const checkout = useCheckout({
    isChangingPlan,
    onUnlocked: () => navigation.isFocused() && close(),
  });
  const productsQuery = useProducts();
  const [chosenId, setChosenId] = useState(null);

  // The list stays as it is until the screen closes, also once her purchase has gone through.
  const [planBefore, setPlanBefore] = useState(entitlement);
  if (!checkout.busy && planBefore !== entitlement) setPlanBefore(entitlement);
  const offered = productsOnOffer(productsQuery.data ?? [], planBefore, isChangingPlan);
  const chosen = findChosen(offered, chosenId);
  const isAllSet = entitled && !checkout.busy && (!isChangingPlan || !entitlement.expiresAt);
  const keepsRenewing = Boolean(entitlement?.renewingProductId) && chosen?.source === 'one_time';
  const cannotSell = !billing || productsQuery.isError || productsQuery.data?.length === 0;
  const isSelling = Boolean(billing) && !isAllSet;
  const mainButton = isAllSet ? (
    <Button label="Continue" onPress={close} />
  ) : (
    isSelling && <CheckoutButton checkout={checkout} product={chosen} />
  );
  const closeButton = <RoundButton icon={X} label="Close" onPress={close} />;

  const pitch = (
    <>
      <View style={styles.top}>
        <View style={arrange.fill}>
          <PageTitle
            eyebrow="Fourte membership"
            title={isChangingPlan ? 'Change your plan' : 'Get stronger in less time'}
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
      {isAllSet && checkout.failure === paywallCopy.alreadyHers && (
        <Notice message={checkout.failure} />
      )}
      {isAllSet && <EmptyCard icon={BadgeCheck} {...paywallCopy.allSet} />}
      {!isAllSet && !billing && <WithoutStore />}
      {isSelling && (
        <Loaded query={productsQuery}>
          {() => <PlanChoice products={offered} chosen={chosen} onChoose={setChosenId} />}
        </Loaded>
      )}
      {keepsRenewing && <Notice tone="warning" message={paywallCopy.cancelAfterBuying} />}
      {!isAllSet && cannotSell && <ContactRow />}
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
        <Columns apart first={pitch} second={offer} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.md },
  corner: { alignItems: 'flex-end' },
  middle: { flexGrow: 1, justifyContent: 'center' },
});

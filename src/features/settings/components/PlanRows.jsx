import { localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { productsOnOffer } from '@fourte/rules/plans/purchases';
import BadgeCheck from '@lucide/icons/icons/badge-check';
import ExternalLink from '@lucide/icons/icons/external-link';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useNavigation } from '@react-navigation/native';
import { Linking, View } from 'react-native';
import { useProducts } from '@/features/paywall/hooks/useProducts';
import { STORE_PAGES } from '@/services/billing';
import { Chip } from '@/shared/components/controls/Chip';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Notice } from '@/shared/components/status/Notice';
import { paywallCopy } from '@/shared/copy/paywall';
import { useAction } from '@/shared/hooks/useAction';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { arrange, colors } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';

const dateOf = (time) => formatDay(localDay(time), 'year');

function describeStanding(entitlement, now) {
  const { active, productId, renewingProductId, trialEndsAt, expiresAt } = entitlement;
  if (!active) {
    return expiresAt ? `Your plan ended on ${dateOf(expiresAt)}` : 'Unlock every class and recipe';
  }
  if (trialEndsAt) return `In your free trial, which ends on ${dateOf(trialEndsAt)}`;
  if (!expiresAt) return 'Active, with no end date';
  if (renewingProductId !== productId) return `Active through ${dateOf(expiresAt)}`;
  return Date.parse(expiresAt) > now
    ? `Renews on ${dateOf(expiresAt)}`
    : 'The store hasn’t renewed it yet. Check your payment method there.';
}

export function PlanRows({ entitlement }) {
  const navigation = useNavigation();
  const now = useServerNow(MINUTE_MS);
  const products = useProducts().data ?? [];
  const openPage = useAction((url) => Linking.openURL(url));

  const { active, productId, renewingProductId, source } = entitlement;
  const title = products.find(({ id }) => id === productId)?.title ?? 'Fourte membership';
  const standing = active
    ? { icon: BadgeCheck, iconColor: colors.success, title }
    : { icon: Sparkles, title: 'See plans', onPress: () => navigation.navigate('Paywall') };
  const mayChange = active && productsOnOffer(products, entitlement, true).length > 0;
  const hasSubscription = source === 'subscription' || Boolean(renewingProductId);
  const paysBesideHerPlan = Boolean(renewingProductId) && renewingProductId !== productId;

  return (
    <>
      <Row {...standing} detail={describeStanding(entitlement, now)} />
      {paysBesideHerPlan && <Notice tone="warning" message={paywallCopy.stillRenewing} />}
      {(mayChange || hasSubscription) && (
        <View style={arrange.wrap}>
          {mayChange && (
            <Chip label="Change plan" onPress={() => navigation.navigate('ChangePlan')} />
          )}
          {hasSubscription &&
            STORE_PAGES.map(({ name, url }) => (
              <Chip
                key={url}
                label={`Manage on ${name}`}
                trailingIcon={ExternalLink}
                onPress={() => openPage.run(url)}
              />
            ))}
        </View>
      )}
      <FieldError message={openPage.failure} />
    </>
  );
}

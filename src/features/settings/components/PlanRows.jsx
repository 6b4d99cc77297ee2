import { localDay } from '@fourte/rules/basics/days';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Linking, View } from 'react-native';
import { useProducts } from '@/features/paywall/hooks/useProducts';
import { STORE_PAGES } from '@/services/billing';
import { Chip } from '@/shared/components/controls/Chip';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, colors } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';

function describeStanding({ active, inTrial, expiresAt }) {
  const lastDay = expiresAt && formatDay(localDay(expiresAt), 'year');
  if (!active) return lastDay ? `Your plan ended on ${lastDay}` : 'Unlock every class and recipe';
  if (inTrial) return 'In your free trial';
  return lastDay ? `Active through ${lastDay}` : 'Active, with no end date';
}

export function PlanRows({ entitlement }) {
  const navigation = useNavigation();
  const product = useProducts().data?.find(({ id }) => id === entitlement.productId);
  const openPage = useAction((url) => Linking.openURL(url));
  // A one-time plan counts too, since a subscription that she still has to cancel may run beside it.
  const isFromStore = entitlement.source === 'subscription' || product !== undefined;
  const standing = entitlement.active
    ? { icon: BadgeCheck, iconColor: colors.success, title: product?.title ?? 'Fourte membership' }
    : { icon: Sparkles, title: 'See plans', onPress: () => navigation.navigate('Paywall') };

  return (
    <>
      <Row {...standing} detail={describeStanding(entitlement)} />
      {isFromStore && (
        <View style={arrange.wrap}>
          {STORE_PAGES.map(({ name, url }) => (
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

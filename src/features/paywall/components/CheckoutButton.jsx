import { describeOffer } from '@fourte/rules/plans/purchases';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Notice } from '@/shared/components/status/Notice';
import { paywallCopy } from '@/shared/copy/paywall';
import { text } from '@/shared/theme';

/** The main button, with the terms that a tap accepts and with whatever went wrong. */
export function CheckoutButton({ checkout, product }) {
  if (checkout.isUnconfirmed) {
    return (
      <>
        {!checkout.busy && <Notice tone="warning" message={paywallCopy.unconfirmed} />}
        <Button label="Unlock my plan" busy={checkout.busy} onPress={checkout.confirmAgain} />
      </>
    );
  }
  const offer = product && describeOffer(product);
  return (
    <>
      {checkout.failure && <Notice tone="error" message={checkout.failure} />}
      {offer && (
        <>
          <Button label={offer.action} busy={checkout.busy} onPress={() => checkout.buy(product)} />
          <Text style={styles.terms}>{offer.terms}</Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { ...text.caption, textAlign: 'center' },
});

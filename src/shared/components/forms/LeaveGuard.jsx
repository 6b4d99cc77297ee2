import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useGoBack } from '../../hooks/useGoBack';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Asks before she leaves a screen, `when` it holds changes that aren't saved. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));
  // Also where a link opened this screen, and the browser's Back would leave the app.
  const goBack = useGoBack();
  useBackButton(when ? goBack : undefined);
  if (!heldAction) return null;
  return (
    <ConfirmSheet
      destructive
      title="Leave without saving?"
      message="Your changes on this screen will be lost."
      confirmLabel="Discard changes"
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}

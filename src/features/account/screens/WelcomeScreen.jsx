import { METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { BrandMark } from '@/shared/components/display/BrandMark';
import { Page } from '@/shared/components/layout/Page';
import { ShowcaseCard } from '@/shared/components/plans/ShowcaseCard';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useServices } from '@/shared/state/useServices';
import { arrange, spacing, text } from '@/shared/theme';

/** A class and the instructor. Where the server has no class, or can't be reached, the method's four days stand in. */
function FirstLook() {
  const { isPhone } = useFormFactor();
  const { readShowcase } = useServices();
  // The query cache belongs to a member, and nobody is signed in yet.
  const [showcase, setShowcase] = useState(null);
  useEffect(() => {
    readShowcase().then(setShowcase, () => setShowcase({ lesson: null }));
  }, [readShowcase]);

  if (!showcase) return <View style={styles.roomForCard} />;
  if (showcase.lesson) return <ShowcaseCard showcase={showcase} />;
  return METHOD_WORKOUTS.map(({ title, focus }, index) => (
    <TrainingDayRow key={title} number={index + 1} title={title} detail={focus} compact={isPhone} />
  ));
}

export function WelcomeScreen({ navigation }) {
  const { isPhone, isDesktop, isUpright } = useFormFactor();
  const isStacked = isPhone || (isUpright && !isDesktop);
  const buttons = (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  const pitch = (
    <View style={[styles.pitch, !isStacked && arrange.fill]}>
      <View style={arrange.row}>
        <BrandMark size={28} />
        <Text style={text.heading}>Fourte</Text>
      </View>
      <Text role="heading" aria-level={1} style={isPhone ? text.title : text.display}>
        Stronger in under three hours a week
      </Text>
      <Text style={text.secondary}>
        Home workouts and easy recipes for women, fitted to your level and to what you own.
      </Text>
      {!isStacked && buttons}
    </View>
  );

  return (
    <Page width={isStacked ? 'reading' : 'page'} footer={isPhone && buttons}>
      <View style={isStacked ? styles.stacked : styles.sideBySide}>
        {pitch}
        <View style={[arrange.stack, !isStacked && arrange.fill]}>
          <FirstLook />
        </View>
        {isStacked && !isPhone && buttons}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stacked: { ...arrange.stack, flexGrow: 1, justifyContent: 'center' },
  sideBySide: { ...arrange.row, flexGrow: 1, gap: spacing.xxl },
  roomForCard: { aspectRatio: 16 / 9, marginBottom: 124 },
  pitch: { gap: spacing.md, maxWidth: 440, paddingBottom: spacing.sm },
});

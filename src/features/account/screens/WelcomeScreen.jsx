import { METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { BrandMark } from '@/shared/components/display/BrandMark';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, spacing, text } from '@/shared/theme';

export function WelcomeScreen({ navigation }) {
  const { isPhone } = useFormFactor();
  const buttons = (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  const pitch = (
    <View style={styles.pitch}>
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
      {!isPhone && buttons}
    </View>
  );
  const week = METHOD_WORKOUTS.map(({ title, focus }, index) => (
    <TrainingDayRow key={title} number={index + 1} title={title} detail={focus} compact={isPhone} />
  ));

  return (
    <Page width="page" footer={isPhone && buttons}>
      <View style={styles.middle}>
        <Columns first={pitch} second={week} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  pitch: { gap: spacing.md, maxWidth: 440, paddingBottom: spacing.sm },
});

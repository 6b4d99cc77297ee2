import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { arrange } from '../../theme';
import { Button } from '../controls/Button';

const PAGES = { terms: 'Terms', privacy: 'Privacy' };

/** Terms and Privacy in a row, after any other small links in `children`. */
export function LegalLinks({ children }) {
  const navigation = useNavigation();
  return (
    <View style={[arrange.wrap, arrange.center]}>
      {children}
      {Object.entries(PAGES).map(([page, label]) => (
        <Button
          key={page}
          label={label}
          variant="quiet"
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </View>
  );
}

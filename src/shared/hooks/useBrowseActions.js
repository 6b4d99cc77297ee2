import { useNavigation } from '@react-navigation/native';

/** Where an empty card can send her next, each as its `action`. */
export function useBrowseActions() {
  const navigation = useNavigation();
  const to = (label, ...route) => ({ label, onPress: () => navigation.popTo(...route) });
  return {
    classes: to('Browse classes', 'Tabs', { screen: 'Library' }),
    nutrition: to('Go to Nutrition', 'Tabs', { screen: 'Nutrition' }),
    community: to('Go to Community', 'Tabs', { screen: 'Community' }),
    programs: to('See programs', 'Programs'),
    live: to('See the schedule', 'Live'),
  };
}

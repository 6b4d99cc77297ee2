import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Grid } from '@/shared/components/layout/Grid';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { guideEmblem } from '../utils/emblems';
import { ContentCard } from './ContentCard';

export function GuideGrid({ guides: { query, items } }) {
  const navigation = useNavigation();
  if (!query.data) return <Loaded query={query} />;
  if (items.length === 0) return <EmptyCard icon={BookOpen} {...nutritionCopy.noGuides} />;
  return (
    <Grid>
      {items.map((guide) => (
        <ContentCard
          key={guide.id}
          item={guide}
          emblem={guideEmblem(guide)}
          detail={guide.description}
          onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
        />
      ))}
    </Grid>
  );
}

import { localDay } from '@fourte/rules/basics/days';
import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { colors } from '@/shared/theme';
import { dotted, formatDay } from '@/shared/utils/format';

export const EndedRow = memo(function EndedRow({ session: { title, startsAt, replayClassId } }) {
  const navigation = useNavigation();
  const day = formatDay(localDay(startsAt));
  if (!replayClassId) {
    return (
      <Row
        icon={Clock}
        iconColor={colors.textSecondary}
        title={title}
        detail={dotted(day, 'No replay yet')}
      />
    );
  }
  return (
    <Row
      icon={CirclePlay}
      title={title}
      detail={dotted(day, 'Watch the replay')}
      onPress={() => navigation.navigate('ClassDetail', { classId: replayClassId })}
    />
  );
});

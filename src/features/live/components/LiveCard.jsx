import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, highlight, text } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';
import { formatStart } from '../utils/describeStart';
import { RemindMe } from './RemindMe';

/** A class that is on now or still to come. */
export const LiveCard = memo(function LiveCard({ session, isLive, isSoon, entitled }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('LiveClass', { liveSessionId: session.id });
  return (
    <Card role="group" aria-label={session.title} style={isLive && highlight(colors.accent)}>
      <View style={arrange.tight}>
        <Text style={[text.eyebrow, { color: isLive ? colors.accent : colors.lilac }]}>
          {isLive ? 'On now' : formatStart(session)}
        </Text>
        <Text style={text.heading}>{session.title}</Text>
        <Text style={text.secondary}>
          {dotted(`${session.durationMin} min`, session.description)}
        </Text>
      </View>
      {isLive ? (
        <Button
          label="Join class"
          icon={entitled ? Play : Lock}
          onPress={entitled ? open : () => navigation.navigate('Paywall')}
        />
      ) : (
        <RemindMe session={session}>
          {isSoon && <Chip label="Join early" onPress={open} />}
        </RemindMe>
      )}
    </Card>
  );
});

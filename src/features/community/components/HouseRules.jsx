import { Text } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { communityCopy } from '@/shared/copy/community';
import { text } from '@/shared/theme';

export function HouseRules() {
  return (
    <Section title="House rules">
      <Card>
        {communityCopy.houseRules.map((rule) => (
          <Text key={rule} style={text.secondary}>
            {rule}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

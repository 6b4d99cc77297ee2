import { Text } from 'react-native';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { legalPages } from '@/shared/copy/legal';
import { text } from '@/shared/theme';
import { ContactRow } from '../components/ContactRow';

export function LegalScreen({ route }) {
  const { title, paragraphs } = legalPages[route.params.page === 'privacy' ? 'privacy' : 'terms'];
  return (
    <Page back eyebrow="Fourte" title={title}>
      {Object.entries(paragraphs).map(([heading, paragraph]) => (
        <Section key={heading} title={heading}>
          <Text style={text.body}>{paragraph}</Text>
        </Section>
      ))}
      <ContactRow />
    </Page>
  );
}

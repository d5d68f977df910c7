import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';

export function TextSection({ heading, paragraphs }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semiBold">
        {heading}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} variant="label" color="textMuted">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { corners, sceneBanner, spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { Skeleton } from '../../components/Skeleton.js';

export function EventDetailSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading event" style={styles.page}>
      <Card style={styles.scene}>
        <Skeleton width="100%" height="100%" style={corners.card} />
      </Card>
      <Card style={styles.lines}>
        <Skeleton width="75%" height={spacing.xl} />
        <Skeleton width="45%" />
      </Card>
      <Card style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="40%" />
        <Skeleton width="50%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  scene: { ...sceneBanner, padding: spacing.md },
  lines: { gap: spacing.lg },
});

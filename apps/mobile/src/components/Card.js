import { View } from 'react-native';
import { corners, createShadow, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Touchable } from './Touchable.js';

/** A raised surface; a button when it has `onPress`. `isInset` suits a card on a card or sheet. */
export function Card({ isInset, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isInset ? styles.inset : styles.raised, style]} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...corners.card, padding: spacing.base },
  raised: { backgroundColor: colors.card, ...createShadow(colors.shadow) },
  inset: { backgroundColor: colors.cardInset },
}));

import { View } from 'react-native';
import { borderWidths } from '../../styles/index.js';
import { useTheme } from '../hooks/useTheme.js';

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: borderWidths.thin, backgroundColor: colors.divider }, style]} />;
}

import { View } from 'react-native';

export default function SvgMock({ children }) {
  return <View>{children}</View>;
}

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { IconCircle } from '../../components/IconCircle.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';

const PRIVACY_POINTS = [
  {
    icon: 'lock-closed-outline',
    title: 'Your journal stays on your phone',
    text: 'Notes, moods and photos are encrypted here and never sent to our server. We cannot read them.',
  },
  {
    icon: 'cloud-outline',
    title: 'What our server holds',
    text: 'Your e-mail address, sign-ins and settings, period days, daily energy, practices and favourites, event registrations, a notification token and your plan.',
  },
  {
    icon: 'heart-outline',
    title: 'Your data is never sold',
    text: 'There is no advertising or tracking. An organiser sees your e-mail address when you register, and never your cycle.',
  },
  {
    icon: 'key-outline',
    title: 'It is yours to take or delete',
    text: 'In Profile you can download everything we hold, or delete your account.',
  },
];

/** The privacy note. It is bundled, so that it reads offline and signed out. */
export function PrivacyScreen({ navigation }) {
  return (
    <Screen header={<Header title="Privacy" />}>
      {PRIVACY_POINTS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.point}>
          <IconCircle icon={icon} />
          <View style={styles.text}>
            <Text role="heading" weight="semiBold">
              {title}
            </Text>
            <Text variant="label" color="textMuted">
              {text}
            </Text>
          </View>
        </Card>
      ))}
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Full privacy policy"
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <ListRow
          icon="reader-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});

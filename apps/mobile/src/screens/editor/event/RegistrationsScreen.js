import { View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../../styles/index.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { Note } from '../../../components/Note.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenList } from '../../../components/ScreenList.js';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';
import { useListEventRegistrationsQuery } from '../../../store/editorApi.js';
import { QueryPlaceholder } from '../QueryPlaceholder.js';

const STATUS_BADGES = {
  registered: { label: 'Registered', tone: 'positive' },
  waitlisted: { label: 'Waitlist', tone: 'warm' },
};

export function RegistrationsScreen({ route }) {
  const { eventId, title } = route.params;
  const query = useListEventRegistrationsQuery(eventId);
  const emptyState = (
    <EmptyState
      phase="ovulatory"
      title="No one yet"
      message="Members appear here as they sign up."
    />
  );
  const privacyNote = (
    <Note icon="lock-closed-outline">Use these addresses for this event only.</Note>
  );

  return (
    <Screen isScrollable={false} header={<Header title="Registrations" subtitle={title} />}>
      <ScreenList
        data={query.data}
        keyExtractor={registration => registration.id}
        renderItem={({ item }) => <RegistrationRow registration={item} />}
        ListHeaderComponent={query.data?.length > 0 ? privacyNote : null}
        ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      />
    </Screen>
  );
}

function RegistrationRow({ registration: { email, status, position } }) {
  const styles = useStyles();
  const badge = STATUS_BADGES[status];
  return (
    <Card
      accessible
      role="group"
      aria-label={`${badge.label} ${position}, ${email}`}
      style={styles.card}
    >
      <View style={styles.position}>
        <Text
          variant="label"
          weight="semiBold"
          color="link"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {position}
        </Text>
      </View>
      <View style={styles.body}>
        <Text selectable style={styles.email}>
          {email}
        </Text>
        <Badge {...badge} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  position: {
    ...corners.round,
    minWidth: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardInset,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  email: { flexShrink: 1, maxWidth: '100%' },
}));

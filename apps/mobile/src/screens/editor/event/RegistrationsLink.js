import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { countSignedUpMembers } from '../../../domain/editor/eventForm.js';

export function RegistrationsLink({ event }) {
  const navigation = useNavigation();
  const isChangeAnnounced = event.status === 'published' && countSignedUpMembers(event) > 0;
  return (
    <ListGroup
      footnote={isChangeAnnounced ? 'They will be told if you change the time or the venue.' : null}
    >
      <ListRow
        icon="people-outline"
        title="Registrations"
        subtitle={`${event.registeredCount} registered · ${event.waitlistedCount} on the waitlist`}
        onPress={() =>
          navigation.navigate('EditorRegistrations', { eventId: event.id, title: event.title })
        }
      />
    </ListGroup>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useSession } from '../../hooks/useSession.js';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus.js';
import { isOfflineError } from '../../services/apiClient.js';

const CONFIRMATION_WORD = 'DELETE';
// Keeps the button under the field above the keyboard.
const KEYBOARD_CLEARANCE = sizes.control + spacing.x5l;

function describeDeletionError(error) {
  return isOfflineError(error)
    ? "You're offline. Deleting your account needs a connection."
    : 'Something went wrong on our side. Please try again in a moment.';
}

export function DeleteAccountScreen({ navigation }) {
  const { apiClient, endSession } = useSession();
  const { isSubscribed } = useSubscriptionStatus();
  const [confirmation, setConfirmation] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteAccount() {
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await apiClient.delete('/v1/me');
      await endSession('deleted');
    } catch (error) {
      setErrorMessage(describeDeletionError(error));
      setIsDeleting(false);
    }
  }

  return (
    <Screen header={<Header title="Delete account" />} bottomOffset={KEYBOARD_CLEARANCE}>
      <Text role="heading" variant="heading">
        This cannot be undone
      </Text>
      <Card style={styles.consequences}>
        <Note icon="cloud-offline-outline">
          Your account, period days and practice history are removed from our server.
        </Note>
        <Note icon="book-outline">
          Your journal and its photos are erased from every phone that is signed in.
        </Note>
        <Note icon="people-outline">Your seats at events go to others who are waiting.</Note>
        <Note icon="card-outline">
          This does not cancel Ritu Plus. Cancel it in the App Store or Google Play.
        </Note>
      </Card>
      <ListGroup>
        <ListRow
          icon="download-outline"
          title="Download my data first"
          onPress={() => navigation.navigate('DataTransfer')}
        />
        {isSubscribed && (
          <ListRow
            icon="sparkles-outline"
            title="Manage Ritu Plus first"
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
      </ListGroup>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        error={errorMessage}
        onChangeText={setConfirmation}
      />
      <Button
        variant="destructive"
        label="Delete my account"
        isDisabled={!isConfirmed}
        isLoading={isDeleting}
        onPress={deleteAccount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: spacing.md },
});

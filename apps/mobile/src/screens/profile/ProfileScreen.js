import { Header } from '../../components/Header.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useSession } from '../../hooks/useSession.js';
import { AccountCard } from './AccountCard.js';
import { CycleSection } from './CycleSection.js';
import { DataSection } from './DataSection.js';
import { DisplaySection } from './DisplaySection.js';
import { NotificationSection } from './NotificationSection.js';
import { SignOutRow } from './SignOutRow.js';

export function ProfileScreen({ navigation }) {
  const { config } = useAdapters();
  const { user } = useSession();

  return (
    <Screen header={<Header title="Profile" />}>
      <AccountCard />
      {user.isEditor && (
        <ListGroup>
          <ListRow
            icon="create-outline"
            title="Editor console"
            onPress={() => navigation.navigate('EditorConsole')}
          />
        </ListGroup>
      )}
      <CycleSection />
      <NotificationSection />
      <DataSection />
      <DisplaySection />
      <ListGroup title="About">
        <ListRow
          icon="reader-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="heart-outline"
          title="Credits"
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow icon="information-circle-outline" title="Version" value={config.appVersion} />
      </ListGroup>
      <ListGroup title="Account">
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}

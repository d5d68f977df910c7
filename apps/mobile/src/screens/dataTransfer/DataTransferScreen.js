import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Header } from '../../components/Header.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { useTheme } from '../../hooks/useTheme.js';
import { isOfflineError } from '../../services/apiClient.js';
import { shareAccountData, sharePeriodCsv } from '../../store/dataTransfer.js';

const DOWNLOADS = [
  {
    icon: 'water-outline',
    title: 'Period days',
    subtitle: 'A CSV file of dates and flow',
    share: sharePeriodCsv,
  },
  {
    icon: 'folder-open-outline',
    title: 'Everything in your account',
    subtitle: 'A JSON file of all that Ritu holds',
    share: shareAccountData,
  },
];

export function DataTransferScreen({ navigation }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [activeDownload, setActiveDownload] = useState(null);
  const [failure, setFailure] = useState(null);

  async function startDownload(download) {
    setFailure(null);
    setActiveDownload(download);
    try {
      await dispatch(download.share());
    } catch (error) {
      setFailure({ download, isOffline: isOfflineError(error) });
    } finally {
      setActiveDownload(null);
    }
  }

  return (
    <Screen header={<Header title="Import and download" />}>
      <ListGroup title="Bring your history">
        <ListRow
          icon="download-outline"
          title="Import period days"
          subtitle="From Clue, Flo, drip or a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
      <ListGroup title="Download my data">
        {DOWNLOADS.map(download => (
          <ListRow
            key={download.title}
            icon={download.icon}
            title={download.title}
            subtitle={download.subtitle}
            isDisabled={activeDownload !== null}
            aria-busy={download === activeDownload}
            trailing={
              download === activeDownload ? (
                <ActivityIndicator color={colors.link} aria-hidden />
              ) : (
                <Icon name="share-outline" />
              )
            }
            onPress={() => startDownload(download)}
          />
        ))}
      </ListGroup>
      {failure && (
        <Banner
          icon={failure.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={failure.isOffline ? "You're offline" : 'The file could not be made'}
          message={
            failure.isOffline ? 'This download needs a connection.' : 'Your data is unchanged.'
          }
          actions={[{ label: 'Try again', onPress: () => startDownload(failure.download) }]}
        />
      )}
      <Note icon="lock-open-outline">
        These files are not encrypted, so keep them somewhere private. Your journal stays on this
        phone and is not in them.
      </Note>
    </Screen>
  );
}

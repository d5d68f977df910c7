import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { TabHeader } from '../../components/TabHeader.js';
import { setFavourite } from '../../store/memberEdits.js';
import { selectLibraryItems } from '../../store/practiceLibrary.js';
import { selectTodayPhase } from '../../store/todaySelectors.js';
import { FeaturedPracticeCard } from './FeaturedPracticeCard.js';
import { LibraryPlaceholder } from './LibraryPlaceholder.js';
import { PracticeFilters } from './PracticeFilters.js';
import { PracticeRow } from './PracticeRow.js';

export function PracticesScreen({ navigation }) {
  const dispatch = useDispatch();
  const currentPhase = useSelector(selectTodayPhase);
  // Holds only what the member chose, so the phase follows the cycle until they choose one.
  const [choices, setChoices] = useState({});
  const filter = useMemo(
    () => ({ type: null, phase: currentPhase, isFavouritesOnly: false, ...choices }),
    [currentPhase, choices]
  );
  const items = useSelector(state => selectLibraryItems(state, filter));

  function toggleFavourites() {
    setChoices(filter.isFavouritesOnly ? {} : { isFavouritesOnly: true, phase: null });
  }

  function openItem({ practice, isLocked }) {
    const params = { practiceId: practice.id, phase: filter.phase };
    if (isLocked) navigation.navigate('Paywall', { nextRoute: { name: 'Player', params } });
    else navigation.navigate('Player', params);
  }

  function changeFavourite(practice, isFavourite) {
    dispatch(setFavourite({ practiceId: practice.id, isFavourite }));
  }

  function renderItem({ item }) {
    const Row = item.isFeatured ? FeaturedPracticeCard : PracticeRow;
    return (
      <Row
        item={item}
        phase={filter.phase ?? currentPhase}
        onOpen={openItem}
        onFavouriteChange={changeFavourite}
      />
    );
  }

  const favouritesButton = (
    <IconButton
      role="switch"
      aria-checked={filter.isFavouritesOnly}
      label="Favourites only"
      icon={filter.isFavouritesOnly ? 'heart' : 'heart-outline'}
      color={filter.isFavouritesOnly ? 'logged' : 'text'}
      onPress={toggleFavourites}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={filter.isFavouritesOnly ? 'Favourites' : 'Practices'}
          actions={favouritesButton}
        />
      }
    >
      <PracticeFilters
        filter={filter}
        currentPhase={currentPhase}
        onChange={changes => setChoices({ ...choices, ...changes })}
      />
      <ScreenList
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        data={items}
        keyExtractor={item => item.practice.id}
        renderItem={renderItem}
        ListEmptyComponent={
          <LibraryPlaceholder filter={filter} onShowAll={() => setChoices({ phase: null })} />
        }
      />
    </Screen>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { useRemoteRefresh } from '../../hooks/useRemoteRefresh.js';
import { selectHasPremiumAccess } from '../../store/practiceLibrary.js';
import { selectRefreshError } from '../../store/statusSlice.js';

function Explanation({ practice }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const hasPremiumAccess = useSelector(selectHasPremiumAccess);
  const error = useSelector(selectRefreshError);
  const { isRefreshing, refresh } = useRemoteRefresh();
  const needsPlus = Boolean(practice) && !hasPremiumAccess;

  // The cached catalogue may predate a purchase or a newly published practice.
  useLayoutEffect(() => {
    if (!needsPlus) refresh();
  }, [needsPlus, refresh]);

  if (needsPlus) {
    const openPaywall = () => navigation.replace('Paywall', { nextRoute: { name, params } });
    return (
      <EmptyState
        title="This practice is part of Ritu Plus"
        message="Plus opens the longer practices for every phase."
        action={{ label: 'See Ritu Plus', icon: 'lock-closed', onPress: openPaywall }}
      />
    );
  }
  if (error) return <ErrorState error={error} isRetrying={isRefreshing} onRetry={refresh} />;
  if (isRefreshing) return <SkeletonList label="Loading the practice" />;
  return (
    <EmptyState
      title="This practice is no longer here"
      message="There are others waiting for you in Practices."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}

/** Shown for a `practice` that is locked, or null because it is not in the catalogue. */
export function UnavailablePractice({ practice }) {
  return (
    <Screen header={<Header title={practice?.title} backType="collapse" />}>
      <Explanation practice={practice} />
    </Screen>
  );
}

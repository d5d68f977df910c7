import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { TextSection } from './TextSection.js';
import { useLegalDocument } from './useLegalDocument.js';

const SKELETON_SECTION_COUNT = 3;
const SKELETON_LINE_WIDTHS = ['40%', '100%', '95%', '98%', '60%'];

export function TermsScreen() {
  return <LegalDocumentScreen name="terms" title="Terms of use" />;
}

export function PrivacyPolicyScreen() {
  return <LegalDocumentScreen name="privacy" title="Privacy policy" />;
}

function LegalDocumentScreen({ name, title }) {
  const { document, error, reload } = useLegalDocument(name);

  return (
    <Screen header={<Header title={title} />}>
      {document && <DocumentText document={document} />}
      {error && (
        <ErrorState error={error} offlineMessage="This page needs a connection." onRetry={reload} />
      )}
      {!document && !error && <DocumentSkeleton />}
    </Screen>
  );
}

function DocumentText({ document }) {
  const { formatFullDate } = useFormatters();
  return (
    <>
      <Text variant="quote">{document.introduction}</Text>
      <Text variant="caption" color="textMuted">
        Updated {formatFullDate(document.updatedOn)}
      </Text>
      {document.sections.map(section => (
        <TextSection key={section.heading} {...section} />
      ))}
    </>
  );
}

function DocumentSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
        <Card key={index} style={styles.skeleton}>
          {SKELETON_LINE_WIDTHS.map(width => (
            <Skeleton key={width} width={width} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});

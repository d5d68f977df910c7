import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextSection } from './TextSection.js';

const CREDITS = [
  {
    heading: 'Type and icons',
    paragraphs: [
      'Fraunces and Figtree, under the SIL Open Font License 1.1.',
      'Ionicons, under the MIT License.',
    ],
  },
  {
    heading: 'Map',
    paragraphs: [
      'Land, borders and water from Natural Earth, in the public domain.',
      'Town names from GeoNames (geonames.org), under CC BY 4.0.',
    ],
  },
  {
    heading: 'Software',
    paragraphs: [
      'Built with React Native, Expo and other open-source libraries. The journal is encrypted with TweetNaCl.js.',
    ],
  },
];

export function CreditsScreen() {
  return (
    <Screen header={<Header title="Credits" />}>
      <Text variant="quote">
        Ritu is Sanskrit for season. It is made with work that others share.
      </Text>
      {CREDITS.map(section => (
        <TextSection key={section.heading} {...section} />
      ))}
    </Screen>
  );
}

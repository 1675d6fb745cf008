import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';

/** A one-sided card of the deck's full size, for a page that is not a verb. */
export function DeckCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
});

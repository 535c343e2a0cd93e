import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Card from '../../components/Card';
import Section from '../../components/Section';

const TalkingPoints = ({ points }) =>
  points.length === 0 ? null : (
    <Section title="Talking points">
      <Card>
        {points.map((point, index) => (
          <View key={index} style={styles.point}>
            <Text variant="bodyLarge" aria-hidden>
              •
            </Text>
            <Text variant="bodyLarge" selectable style={styles.text}>
              {point}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});

export default TalkingPoints;

import { useNavigation } from '@react-navigation/native';
import { buildSignOff } from '@townbell/common/letters.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Card from '../../components/Card';
import FieldFrame from '../../components/forms/FieldFrame';
import IconButton from '../../components/IconButton';
import { useUser } from '../../store/session';

function describeSender(method, user) {
  const delivery =
    method === 'email'
      ? `Sent as “${user.displayName} via Townbell”. The office sees ${user.email} and can reply to you there.`
      : 'Printed as a letter at the office. Your email address is not included.';
  return user.street
    ? delivery
    : `${delivery} Add your street address to help offices recognize you as a constituent.`;
}

const SignOff = ({ method }) => {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <FieldFrame label="Sign-off" hint={describeSender(method, user)}>
      <Card>
        <View style={styles.content}>
          <Text variant="bodyLarge" style={styles.text}>
            {buildSignOff(user)}
          </Text>
          <IconButton
            isTonal
            icon="pencil-outline"
            label="Edit name and address"
            onPress={() => navigation.navigate('Address')}
          />
        </View>
      </Card>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});

export default SignOff;

import { Image } from 'expo-image';
import { View } from 'react-native';

export function AppMark({ size }) {
  return (
    <View aria-hidden>
      <Image
        source={require('../../assets/splash-icon.png')}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

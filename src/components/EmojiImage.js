import { Image } from 'expo-image';
import { View } from 'react-native';

const SOURCES = {
  fire: require('../../assets/emoji/fire.webp'),
  sparkles: require('../../assets/emoji/sparkles.webp'),
};

export function EmojiImage({ name, size }) {
  return (
    <View aria-hidden>
      <Image source={SOURCES[name]} style={{ width: size, height: size }} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('library.search')}
      placeholder={t('library.searchPlaceholder')}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" size={22} color="textSecondary" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label={t('library.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 12, marginRight: -4 },
});

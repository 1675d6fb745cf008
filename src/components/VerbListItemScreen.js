import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getItemName } from '../i18n/labels';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ItemMenuButton } from './ItemMenuButton';
import { Screen } from './Screen';
import { StudyActions } from './StudyActions';

/** The frame of a collection's or playlist's screen. `children`, its list, needs at least one verb. */
export function VerbListItemScreen({ kind, item, emptyState, extraActions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = { kind, id: item.id };
  const hasVerbs = item.verbIds.length > 0;
  const addVerbs = () => navigation.navigate('AddVerbs', source);

  return (
    <Screen
      title={getItemName(t, item)}
      subtitle={t('items.verbCount', { count: item.verbIds.length })}
      actions={
        <>
          {extraActions}
          {!item.system && <ItemMenuButton kind={kind} item={item} />}
        </>
      }
      headerContent={hasVerbs && <StudyActions source={source} />}
      footer={
        hasVerbs && (
          <Button variant="secondary" icon="plus" label={t('items.addVerbs')} onPress={addVerbs} />
        )
      }
    >
      {hasVerbs ? (
        children
      ) : (
        <EmptyState title={t('items.emptyTitle')} {...emptyState}>
          <Button icon="plus" label={t('items.addVerbs')} onPress={addVerbs} />
        </EmptyState>
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { VerbImage } from '../../components/VerbImage';
import { listSuggestedMoves } from '../../features/practice/suggestions';
import { useOrganizerActions } from '../../hooks/useOrganizerActions';
import { useStoreState } from '../../hooks/useStores';
import { getColorTone, getItemIcon } from '../../theme/tones';

export function SuggestedMoves({ results }) {
  const { t } = useTranslation();
  const { markVerb } = useOrganizerActions();
  const history = useStoreState('practice', (state) => state.history);
  const collections = useStoreState('organizer', (state) => state.collections);
  const moves = listSuggestedMoves(results, history, { collections });
  if (moves.length === 0) return null;

  return (
    <Card title={t('practice.suggestions')}>
      {moves.map(({ verb, mark }) => (
        <ListRow
          key={verb.id}
          title={t('practice.moveVerb', {
            verb: verb.infinitive,
            name: t(`collections.system.${mark}`),
          })}
          subtitle={t(`practice.moveReasons.${mark}`)}
          leading={<VerbImage verb={verb} size={40} />}
          trailing={
            <Icon
              name={getItemIcon('collections', collections[mark])}
              color={`${getColorTone(collections[mark].color)}Text`}
            />
          }
          onPress={() => markVerb(verb, mark)}
        />
      ))}
    </Card>
  );
}

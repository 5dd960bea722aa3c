import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { useClusterReliability } from '../../hooks/useReliability';
import { getScoreBand } from '../reliability/scoreBands';

export function ReliabilityRow() {
  const { t } = useTranslation('reliability');
  const navigation = useNavigation();
  const { data } = useClusterReliability();
  const score = data?.reliability?.score ?? null;

  return (
    <RowGroup>
      <ListRow
        leading={<ScoreRing score={score} />}
        title={t('title')}
        subtitle={data ? t('summary', { band: t(`bands.${getScoreBand(score)}`) }) : t('window')}
        onPress={() => navigation.navigate('Reliability')}
      />
    </RowGroup>
  );
}

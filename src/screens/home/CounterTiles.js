import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { StatTile } from '../../components/StatTile';
import { useFormat } from '../../hooks/useFormat';

const TILE_ROWS = [
  [
    {
      counter: 'activeAgentCount',
      icon: Briefcase,
      screen: 'Members',
      params: { role: 'agent', status: 'active' },
    },
    {
      counter: 'activeRiderCount',
      icon: Bike,
      screen: 'Members',
      params: { role: 'rider', status: 'active' },
    },
  ],
  [
    { counter: 'liveTaskCount', icon: Activity, screen: 'Live', params: { filter: 'all' } },
    { counter: 'pendingRequestCount', icon: UserCheck, screen: 'Requests' },
  ],
];

/** `counters` is the `clusterCounters` record, or undefined until it is loaded. */
export function CounterTiles({ counters }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();

  return TILE_ROWS.map((tiles, rowIndex) => (
    <Row key={rowIndex} gap="md" align="stretch">
      {tiles.map(({ counter, icon, screen, params }) => (
        <StatTile
          key={counter}
          icon={icon}
          value={formatNumber(counters?.[counter])}
          label={t(`tiles.${counter}`)}
          onPress={() => navigation.navigate('Tabs', { screen, params })}
        />
      ))}
    </Row>
  ));
}

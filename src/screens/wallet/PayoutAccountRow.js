import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ListRow } from '../../components/ListRow';

const PROVIDER_ICONS = { bank: Landmark, mobile_money: Smartphone };

export function PayoutAccountRow({ account, onPress }) {
  return (
    <ListRow
      icon={PROVIDER_ICONS[account.type]}
      title={account.holderName}
      subtitle={`${account.providerName} · ${account.maskedNumber}`}
      onPress={onPress}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useWallet } from '../../hooks/useWallet';
import { UNKNOWN_FIGURE } from '../../utils/formatters';

function describePayoutAccount(t, wallet) {
  if (!wallet) return UNKNOWN_FIGURE;
  if (!wallet.payoutAccount) return t('rows.noPayoutAccount');
  return `${wallet.payoutAccount.providerName} · ${wallet.payoutAccount.maskedNumber}`;
}

export function MoneyRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: wallet } = useWallet();

  return (
    <RowGroup>
      <ListRow
        icon={Landmark}
        title={t('rows.payoutAccount')}
        subtitle={describePayoutAccount(t, wallet)}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={t('rows.reports')}
        onPress={() => navigation.navigate('Reports')}
      />
    </RowGroup>
  );
}

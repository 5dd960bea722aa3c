import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useTransactionList, useWallet } from '../../hooks/useWallet';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { BondCard } from '../bond/BondCard';
import { BalanceCard } from './BalanceCard';
import { BalanceNotices } from './BalanceNotices';
import { TransactionRow } from './TransactionRow';
import { TYPES_BY_FILTER } from './transactions';
import { WalletLinks } from './WalletLinks';

const SKELETON = (
  <>
    <SkeletonBlock height={158} />
    <SkeletonBlock height={200} />
    <SkeletonRows rowCount={3} />
  </>
);

function HideAmountsSwitch() {
  const { t } = useTranslation('wallet');
  const areAmountsHidden = usePreferenceStore((state) => state.areAmountsHidden);
  return (
    <IconButton
      role="switch"
      aria-checked={areAmountsHidden}
      icon={areAmountsHidden ? EyeOff : Eye}
      label={t('hideAmounts')}
      onPress={() => usePreferenceStore.setState({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}

function EmptyTransactions({ isFiltered, onClearFilter }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'transactions' });
  if (!isFiltered)
    return <EmptyState icon={ReceiptText} title={t('empty')} body={t('emptyBody')} />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatch')}
      body={t('noMatchBody')}
      action={{ variant: 'tinted', label: t('showAll'), onPress: onClearFilter }}
    />
  );
}

export function WalletScreen() {
  const { t } = useTranslation('wallet');
  const [filter, setFilter] = useState('all');
  const walletQuery = useWallet();
  const transactionsQuery = useTransactionList(TYPES_BY_FILTER[filter]);

  const renderHeader = (wallet) => (
    <>
      <BalanceCard wallet={wallet} />
      <BalanceNotices wallet={wallet} />
      <BondCard wallet={wallet} />
      <WalletLinks />
      <SectionLabel>{t('transactions.title')}</SectionLabel>
      <ChipRow>
        {Object.keys(TYPES_BY_FILTER).map((name) => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen
      isRoot
      isList={Boolean(walletQuery.data)}
      title={t('title')}
      query={walletQuery}
      action={<HideAmountsSwitch />}
    >
      <QueryState query={walletQuery} skeleton={SKELETON}>
        {(wallet) => (
          <QueryList
            isGrouped
            query={transactionsQuery}
            header={renderHeader(wallet)}
            emptyState={
              <EmptyTransactions
                isFiltered={filter !== 'all'}
                onClearFilter={() => setFilter('all')}
              />
            }
            renderItem={(transaction) => <TransactionRow transaction={transaction} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

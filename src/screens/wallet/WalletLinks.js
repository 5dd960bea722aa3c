import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';

const ICONS_BY_ROUTE = { Earnings: ChartColumn, Reports: FileText, PayoutAccount: Landmark };

export function WalletLinks() {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();

  return (
    <Row isWrapping align="stretch">
      {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
        <Card
          key={routeName}
          gap="xs"
          style={styles.link}
          onPress={() => navigation.navigate(routeName)}
        >
          <Icon icon={icon} color="primary" />
          <Text variant="captionStrong" align="center">
            {t(`links.${routeName}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    minWidth: '27%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
  },
});

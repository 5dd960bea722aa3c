import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Leads with an `icon` tile or with `leading`. A pressable row without `trailing` has a chevron. */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, onPress, ...props }) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon icon={ChevronRight} color="secondary" />;

  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.trailing}>{trailing === undefined ? chevron : trailing}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
